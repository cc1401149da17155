import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toCalendarDate, toLocalNoon } from '../domain/dates';
import type { DatePickerProps } from '../services/platformServices';

/** The iOS calendar view. It calls `onSelect` on every change, of month and year too. */
export function InlineDatePicker({
  value,
  colorScheme,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalNoon(value)}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, instant) => onSelect(toCalendarDate(instant))}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
