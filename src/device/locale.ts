import { getLocales } from 'expo-localization';

/** The generic currency sign, which iOS reports for a region that has no currency. */
const UNKNOWN_CURRENCY_SYMBOL = '¤';

export function getRegionCurrencySymbol(): string | null {
  const { currencySymbol } = getLocales()[0];
  return currencySymbol === UNKNOWN_CURRENCY_SYMBOL ? null : currencySymbol;
}
