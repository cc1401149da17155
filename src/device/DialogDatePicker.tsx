import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { toCalendarDate, toLocalNoon } from '../domain/dates';
import type { DatePickerProps } from '../services/platformServices';

/**
 * Opens the Android date dialog once, on mount. The library's own component opens it again
 * whenever a callback changes identity.
 */
export function DialogDatePicker({ value, onSelect, onDismiss }: DatePickerProps): null {
  const [initialValue] = useState(value);
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(initialValue),
      onValueChange: (_event, instant) => handleSelect(toCalendarDate(instant)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      // dismiss rejects if the activity is destroyed, which has already closed the dialog.
      DateTimePickerAndroid.dismiss('date').catch(() => undefined);
    };
  }, [initialValue]);

  return null;
}
