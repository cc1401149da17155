import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';
import { type CalendarDate, toCalendarDate, toLocalNoon } from '../domain/dates';

const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface CsvDate {
  text: string;
  /** The two dates differ only for ambiguous text such as "03/02/2026". */
  dateByOrder: Record<DateOrder, CalendarDate>;
  /** The only order in which the text is valid: "24/12/2025" is day first. */
  impliedOrder: DateOrder | null;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME_PATTERN = /(?:t|,? )\d{1,2}:\d\d[\d:.]*(?: ?[ap]m)?(?: ?(?:z|utc|[+-][\d:]+))?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-./年] ?(\d{1,2})[-./月] ?(\d{1,2})[.日]?$/;
const COMPACT_PATTERN = /^(19\d\d|20\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-./] ?(\d{1,2})[-./] ?(\d{4}|\d\d)$/;
const DAY_MONTH_NAME_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?[-./ ]*([a-z]{3,})[-.,/ ]*(\d{4}|\d\d)$/;
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3,})[-./ ]*(\d{1,2})(?:st|nd|rd|th)?[-.,/ ]+(\d{4}|\d\d)$/;

/** A spreadsheet's day count, limited to the years 1982 to 2064. */
const SERIAL_PATTERN = /^[345]\d{4}$/;
const SERIAL_EPOCH: CalendarDate = '1899-12-30';

/** A two-digit year from this value up is in the 1900s, as in POSIX. */
const CENTURY_PIVOT = 69;

/** Returns 0 unless `name` is an English month name or its abbreviation. */
function parseMonthName(name: string): number {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name)) + 1;
}

function createDate(yearText = '', monthText = '', dayText = ''): CalendarDate | null {
  const century = Number(yearText) < CENTURY_PIVOT ? '20' : '19';
  const year = Number(yearText.padStart(4, century));
  const month = Number(monthText) || parseMonthName(monthText);
  if (year < 1900 || !isExists(year, month - 1, Number(dayText))) {
    return null;
  }
  return `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}

function parseUnambiguousDate(text: string): CalendarDate | null {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day] = yearFirstMatch;
    return createDate(year, month, day);
  }
  const dayFirstMatch = DAY_MONTH_NAME_PATTERN.exec(text);
  if (dayFirstMatch) {
    const [, day, month, year] = dayFirstMatch;
    return createDate(year, month, day);
  }
  const monthFirstMatch = MONTH_NAME_DAY_PATTERN.exec(text);
  if (monthFirstMatch) {
    const [, month, day, year] = monthFirstMatch;
    return createDate(year, month, day);
  }
  return SERIAL_PATTERN.test(text)
    ? toCalendarDate(addDays(toLocalNoon(SERIAL_EPOCH), Number(text)))
    : null;
}

/** Returns null unless `text` names an existing day. A weekday and a time of day are ignored. */
export function parseCsvDate(text: string): CsvDate | null {
  const dateText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '');
  const createSingleDate = (date: CalendarDate | null, order: DateOrder | null): CsvDate | null =>
    date
      ? { text, dateByOrder: { day_first: date, month_first: date }, impliedOrder: order }
      : null;

  const yearLastMatch = YEAR_LAST_PATTERN.exec(dateText);
  if (!yearLastMatch) {
    return createSingleDate(parseUnambiguousDate(dateText), null);
  }
  const [, firstNumber, secondNumber, year] = yearLastMatch;
  const dayFirstDate = createDate(year, secondNumber, firstNumber);
  const monthFirstDate = createDate(year, firstNumber, secondNumber);
  if (!monthFirstDate) {
    return createSingleDate(dayFirstDate, 'day_first');
  }
  if (!dayFirstDate) {
    return createSingleDate(monthFirstDate, 'month_first');
  }
  const dateByOrder = { day_first: dayFirstDate, month_first: monthFirstDate };
  return { text, dateByOrder, impliedOrder: null };
}

/** Matches "0000-00-00", which Scalemates writes for an unknown date. */
export function isZeroDate(text: string): boolean {
  return /^00[-0./: ]+$/.test(text);
}

/** Matches a year or a month without a day: "2019", "2024-03", "2024-03-00" or "March 2024". */
export function isPartialDate(text: string): boolean {
  const monthName = /^([a-z]{3,9})[-. ]+(?:\d\d){1,2}$/.exec(text.toLowerCase())?.[1];
  return monthName
    ? parseMonthName(monthName) > 0
    : /^(?:\d\d?[-./](?:19|20)\d\d|(?:19|20)\d\d(?:[-./]\d\d?(?:-00)?)?)$/.test(text);
}

/** Returns the order that `dates` imply, or null if they imply none or both. */
export function detectDateOrder(dates: CsvDate[]): DateOrder | null {
  const [order, conflictingOrder] = DATE_ORDERS.filter((dateOrder) =>
    dates.some(({ impliedOrder }) => impliedOrder === dateOrder),
  );
  return order && !conflictingOrder ? order : null;
}

export function isAmbiguousDate({ dateByOrder }: CsvDate): boolean {
  return dateByOrder.day_first !== dateByOrder.month_first;
}

/** `dateOrder` may be null only if `date` is unambiguous. */
export function resolveCsvDate(date: CsvDate, dateOrder: DateOrder | null): CalendarDate {
  if (dateOrder === null && isAmbiguousDate(date)) {
    throw new Error(`dateOrder is required for the ambiguous date ${date.text}`);
  }
  return date.dateByOrder[dateOrder ?? 'day_first'];
}
