import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useServices } from '../../context/DependenciesContext';
import { useTheme } from '../../context/ThemeContext';
import { type CalendarDate, formatDate, toCalendarDate } from '../../domain/dates';
import type { DatePickerProps } from '../../services/platformServices';
import { openSheet } from '../../stores/sheetStore';
import { Button } from '../Button';
import { PickerButton } from './PickerButton';
import { type FieldBinding, useField } from './useField';

function ThemedDatePicker(
  props: Pick<DatePickerProps, 'value' | 'onSelect' | 'onDismiss'>,
): ReactNode {
  const { Component } = useServices().datePicker;
  const { colors, colorScheme } = useTheme();
  return <Component {...props} colorScheme={colorScheme} accentColor={colors.primary} />;
}

interface CalendarSheetContentProps {
  initialDate: CalendarDate;
  onClose: (date: CalendarDate | null) => void;
}

/** The inline calendar also reports a change of month or year, so the user confirms with Done. */
function CalendarSheetContent({ initialDate, onClose }: CalendarSheetContentProps): ReactNode {
  const [date, setDate] = useState(initialDate);
  return (
    <>
      <ThemedDatePicker value={date} onSelect={setDate} onDismiss={() => onClose(null)} />
      <Button label="Done" onPress={() => onClose(date)} />
    </>
  );
}

interface DateFieldProps<Values extends FieldValues> extends FieldBinding<
  Values,
  CalendarDate | null
> {
  label: string;
  isOptional?: boolean;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  isOptional = false,
}: DateFieldProps<Values>): ReactNode {
  const { datePicker, getCurrentTime } = useServices();
  const { value, error, setValue } = useField<Values, CalendarDate | null>({ control, name });
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const initialDate = value ?? toCalendarDate(getCurrentTime());

  function handlePickerClose(date: CalendarDate | null): void {
    setIsDialogOpen(false);
    if (date !== null) {
      setValue(date);
    }
  }

  async function handlePress(): Promise<void> {
    if (datePicker.presentation === 'dialog') {
      setIsDialogOpen(true);
      return;
    }
    const sheet = openSheet<CalendarDate>({
      title: label,
      renderContent: (close) => <CalendarSheetContent initialDate={initialDate} onClose={close} />,
    });
    handlePickerClose(await sheet.result);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={value ? formatDate(value) : ''}
        error={error}
        icon="calendar-outline"
        onPress={handlePress}
        onClear={isOptional ? () => setValue(null) : undefined}
      />
      {isDialogOpen && (
        <ThemedDatePicker
          value={initialDate}
          onSelect={handlePickerClose}
          onDismiss={() => handlePickerClose(null)}
        />
      )}
    </>
  );
}
