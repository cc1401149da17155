import * as z from 'zod';
import { type CalendarDate, type Timestamp, toCalendarDate, toLocalNoon } from './dates';
import {
  calendarDateSchema,
  createPriceInputSchema,
  kitNameSchema,
  optionalTextSchema,
  photoFileSchema,
  textSchema,
} from './fieldSchemas';
import { KIT_STATUSES, type KitStatus, type KitWithCover } from './kit';
import type { PhotoFile } from './photo';
import { formatAmount } from './price';

export interface KitFormValues {
  /** The cover: at most one photo. */
  photos: PhotoFile[];
  name: string;
  grade: string;
  scale: string;
  series: string;
  price: string;
  purchaseDate: CalendarDate | null;
  status: KitStatus;
  startedDate: CalendarDate | null;
  completedDate: CalendarDate | null;
  notes: string;
}

export interface KitInput extends Omit<KitFormValues, 'series' | 'price'> {
  series: string | null;
  priceMinor: number | null;
}

export function createKitFormSchema(currencySymbol: string): z.ZodType<KitInput, KitFormValues> {
  return z
    .object({
      photos: z.array(photoFileSchema).max(1),
      name: kitNameSchema,
      grade: textSchema,
      scale: textSchema,
      series: optionalTextSchema,
      price: createPriceInputSchema(currencySymbol),
      purchaseDate: calendarDateSchema.nullable(),
      status: z.enum(KIT_STATUSES),
      startedDate: calendarDateSchema.nullable(),
      completedDate: calendarDateSchema.nullable(),
      notes: textSchema,
    })
    .transform(({ price, ...fields }) => ({ ...fields, priceMinor: price }));
}

export const EMPTY_KIT_FORM_VALUES: KitFormValues = {
  photos: [],
  name: '',
  grade: '',
  scale: '',
  series: '',
  price: '',
  purchaseDate: null,
  status: 'unopened',
  startedDate: null,
  completedDate: null,
  notes: '',
};

export function toKitFormValues(kit: KitWithCover): KitFormValues {
  return {
    photos: kit.cover ? [kit.cover] : [],
    name: kit.name,
    grade: kit.grade,
    scale: kit.scale,
    series: kit.series ?? '',
    price: kit.priceMinor === null ? '' : formatAmount(kit.priceMinor),
    purchaseDate: kit.purchaseDate,
    status: kit.status,
    startedDate: kit.startedAt && toCalendarDate(kit.startedAt),
    completedDate: kit.completedAt && toCalendarDate(kit.completedAt),
    notes: kit.notes,
  };
}

/** Converts a form date to a timestamp. An unchanged day keeps `savedTimestamp`, and today is now. */
export function resolveTimestamp(
  date: CalendarDate | null,
  savedTimestamp: Timestamp | null,
  currentTime: Date,
): Timestamp | null {
  if (date === null) {
    return null;
  }
  if (savedTimestamp !== null && toCalendarDate(savedTimestamp) === date) {
    return savedTimestamp;
  }
  return (date === toCalendarDate(currentTime) ? currentTime : toLocalNoon(date)).toISOString();
}
