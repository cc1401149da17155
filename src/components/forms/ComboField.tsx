import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../IconButton';
import { chooseOption, type Option } from '../sheets/chooseOption';
import { NOT_SET_LABEL, PickerButton } from './PickerButton';
import { LabeledInput } from './TextField';
import { type FieldBinding, useField } from './useField';

const CUSTOM_VALUE = Symbol('custom');

interface ComboFieldProps<Values extends FieldValues> extends FieldBinding<Values, string> {
  label: string;
  suggestions: string[];
  /** An example of a custom value. */
  placeholder?: string;
}

/** A sheet picker that also accepts custom text, typed in the form rather than in the sheet. */
export function ComboField<Values extends FieldValues>({
  control,
  name,
  label,
  suggestions,
  placeholder,
}: ComboFieldProps<Values>): ReactNode {
  const { value, error, setValue } = useField<Values, string>({ control, name });
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const hasSuggestions = suggestions.length > 0;
  const isCustom =
    isCustomChosen || !hasSuggestions || (value !== '' && !suggestions.includes(value));

  async function handlePress(): Promise<void> {
    const options: Option<string | typeof CUSTOM_VALUE>[] = [
      ...suggestions.map((suggestion) => ({ value: suggestion, label: suggestion })),
      { value: CUSTOM_VALUE, label: 'Custom…' },
      { value: '', label: NOT_SET_LABEL },
    ];
    const selectedValue = isCustom ? CUSTOM_VALUE : value;
    const chosenValue = await chooseOption({ title: label, options, selectedValue });
    if (chosenValue !== null && chosenValue !== selectedValue) {
      setIsCustomChosen(chosenValue === CUSTOM_VALUE);
      setValue(chosenValue === CUSTOM_VALUE ? '' : chosenValue);
    }
  }

  function handleChangeText(text: string): void {
    // Keeps the input mounted while the typed text happens to equal a suggestion.
    setIsCustomChosen(true);
    setValue(text);
  }

  if (!isCustom) {
    return <PickerButton label={label} valueText={value} error={error} onPress={handlePress} />;
  }
  return (
    <LabeledInput
      label={label}
      value={value}
      error={error}
      placeholder={placeholder}
      autoFocus={isCustomChosen}
      autoCorrect={false}
      onChangeText={handleChangeText}
      trailing={
        hasSuggestions && (
          <IconButton
            icon="chevron-down"
            iconSize={18}
            label={`Choose ${label.toLowerCase()}`}
            onPress={handlePress}
          />
        )
      }
    />
  );
}
