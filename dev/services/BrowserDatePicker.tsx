import type { ReactNode } from 'react';
import type { DatePickerProps } from '../../src/services/platformServices';
import { radius, spacing } from '../../src/theme/metrics';
import { typography } from '../../src/theme/typography';

export function BrowserDatePicker({
  value,
  colorScheme,
  accentColor,
  onSelect,
}: DatePickerProps): ReactNode {
  const { fontFamily, fontSize } = typography.subtitle;
  return (
    <input
      type="date"
      aria-label="Calendar date"
      required
      min="1900-01-01"
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
      style={{
        colorScheme,
        fontFamily,
        fontSize,
        padding: spacing.lg,
        background: 'transparent',
        border: `1px solid ${accentColor}`,
        borderRadius: radius.control,
      }}
    />
  );
}
