import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A local day without a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

/** An instant in the format of `Date.toISOString`, which sorts chronologically as text. */
export type Timestamp = string;

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date | Timestamp): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Noon keeps the calendar day across daylight saving changes and most time zone changes. */
export function toLocalNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00:00`);
}

/** Returns text such as "6 Jan 2027". */
export function formatDate(date: CalendarDate): string {
  return format(toLocalNoon(date), 'd MMM yyyy');
}

export function formatTimestampAsDate(timestamp: Timestamp): string {
  return formatDate(toCalendarDate(timestamp));
}
