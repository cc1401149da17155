import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

/** Binds a field to the form value at `name`, which must have the type `Value`. */
export interface FieldBinding<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
}

interface FieldState<Value> {
  value: Value;
  error: string | undefined;
  setValue: (value: Value) => void;
}

export function useField<Values extends FieldValues, Value>(
  binding: FieldBinding<Values, Value>,
): FieldState<Value> {
  const { field, fieldState } = useController(binding);
  return { value: field.value, error: fieldState.error?.message, setValue: field.onChange };
}
