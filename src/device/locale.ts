import { getLocales } from 'expo-localization';

/** The generic currency sign, which iOS reports for a region that has no currency. */
const UNKNOWN_CURRENCY_SYMBOL = '¤';

export function getRegionCurrencySymbol(): string | null {
  const { currencySymbol } = getLocales()[0];
  if (!currencySymbol || currencySymbol === UNKNOWN_CURRENCY_SYMBOL) {
    return null;
  }
  // The Japanese locale has the full-width "￥", which would not match "¥" in the list of symbols.
  return currencySymbol.normalize('NFKC');
}
