import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { chooseOption, type Option } from '../sheets/chooseOption';
import { PickerButton } from './PickerButton';
import { type FieldBinding, useField } from './useField';

interface SelectFieldProps<Values extends FieldValues, Value> extends FieldBinding<Values, Value> {
  label: string;
  options: Option<Value>[];
  /** Called after the user has chosen a different value. */
  onChange?: (value: Value) => void;
}

export function SelectField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  options,
  onChange,
}: SelectFieldProps<Values, Value>): ReactNode {
  const { value, error, setValue } = useField<Values, Value>({ control, name });

  async function handlePress(): Promise<void> {
    const chosenValue = await chooseOption({ title: label, options, selectedValue: value });
    if (chosenValue !== null && chosenValue !== value) {
      setValue(chosenValue);
      onChange?.(chosenValue);
    }
  }

  const valueText = options.find((option) => option.value === value)?.label ?? '';
  return <PickerButton label={label} valueText={valueText} error={error} onPress={handlePress} />;
}
