import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { OperationResult } from '../../operations/operationContext';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { HeaderButton, StackHeader } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { confirmAndDelete, type DeleteAction } from '../sheets/confirmAndDelete';
import { FormScrollView } from './FormScrollView';
import { useDiscardGuard } from './useDiscardGuard';

interface FormScreenProps<Values extends FieldValues, Input, Saved> {
  form: UseFormReturn<Values, unknown, Input>;
  title: string;
  subtitle?: string;
  saveLabel: string;
  /** Writes the validated input. After a failure the form stays as it is. */
  onSave: (input: Input) => Promise<OperationResult<Saved>>;
  /** Closes the screen after a successful save. */
  onSaved: (saved: Saved) => void;
  /** Adds the "Save and add another" button. Resets the form after a successful save. */
  onAddAnother?: (saved: Saved) => void;
  /** Runs when the screen closes without a save. */
  onDiscard?: () => void;
  /** Adds a delete button to the header. The screen closes after the deletion. */
  deleteAction?: DeleteAction;
  /** Disables saving, for example while photos are processed. */
  isBusy?: boolean;
  children: ReactNode;
}

/** The container of every form: keyboard avoidance, validation, saving and the discard question. */
export function FormScreen<Values extends FieldValues, Input, Saved>({
  form,
  title,
  subtitle,
  saveLabel,
  onSave,
  onSaved,
  onAddAnother,
  onDiscard,
  deleteAction,
  isBusy = false,
  children,
}: FormScreenProps<Values, Input, Saved>): ReactNode {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const { disableGuard } = useDiscardGuard(isDirty || isBusy, onDiscard);
  // A ref, because the second press of a double tap can arrive before the next render.
  const isLockedRef = useRef(false);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const [addedRecordCount, setAddedRecordCount] = useState(0);

  /** Leaves the form locked after a success, so that a press during the transition does nothing. */
  async function submitForm(onSuccess: (saved: Saved) => void): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    Keyboard.dismiss();
    const submission: { result: OperationResult<Saved> } = { result: { isSuccess: false } };
    await form.handleSubmit(
      async (input) => {
        submission.result = await onSave(input);
      },
      () => setInvalidSubmitCount((count) => count + 1),
    )();
    // onSuccess runs after handleSubmit, which would overwrite a reset made in its callback.
    if (submission.result.isSuccess) {
      onSuccess(submission.result.value);
    } else {
      isLockedRef.current = false;
    }
  }

  function handleSaved(saved: Saved): void {
    disableGuard();
    onSaved(saved);
  }

  function handleAdded(saved: Saved): void {
    onAddAnother?.(saved);
    setAddedRecordCount((count) => count + 1);
    isLockedRef.current = false;
  }

  async function handleDelete(action: DeleteAction): Promise<void> {
    if (await confirmAndDelete(action)) {
      disableGuard();
      onDiscard?.();
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <StackHeader isModal title={title} subtitle={subtitle}>
          {deleteAction && (
            <HeaderButton
              icon="trash-outline"
              label={`Delete ${deleteAction.recordNoun}`}
              onPress={() => handleDelete(deleteAction)}
            />
          )}
        </StackHeader>
      }
      footer={
        <ButtonRow>
          {onAddAnother && (
            <Button
              label="Save and add another"
              variant="outlined"
              isDisabled={isBusy}
              onPress={() => submitForm(handleAdded)}
            />
          )}
          <Button label={saveLabel} isDisabled={isBusy} onPress={() => submitForm(handleSaved)} />
        </ButtonRow>
      }
    >
      <FormScrollView key={addedRecordCount} invalidSubmitCount={invalidSubmitCount}>
        {children}
      </FormScrollView>
    </Screen>
  );
}
