import type { ReactNode } from 'react';
import { openSheet } from '../../stores/sheetStore';
import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';

interface DialogText {
  title: string;
  message?: string;
  /** Shown between the message and the buttons. */
  details?: ReactNode;
}

interface DialogOptions<Value> extends DialogText {
  actions: { value: Value; label: string; variant?: ButtonVariant }[];
}

/** Resolves with the value of the pressed action, or null if the dialog is dismissed. */
export function showDialog<const Value>({
  title,
  message,
  details,
  actions,
}: DialogOptions<Value>): Promise<Value | null> {
  return openSheet<Value>({
    title,
    renderContent: (close) => (
      <>
        {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
        {details}
        {actions.map(({ value, label, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
        ))}
      </>
    ),
  }).result;
}

interface ConfirmationOptions extends DialogText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function requestConfirmation({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  ...text
}: ConfirmationOptions): Promise<boolean> {
  const isConfirmed = await showDialog<boolean>({
    ...text,
    actions: [
      { value: true, label: confirmLabel, variant: isDestructive ? 'destructive' : 'filled' },
      { value: false, label: cancelLabel, variant: 'outlined' },
    ],
  });
  return isConfirmed ?? false;
}
