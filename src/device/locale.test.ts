import { getLocales } from 'expo-localization';
import { getRegionCurrencySymbol } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it('returns the currency symbol of the first locale', () => {
  getLocales.mockReturnValue([{ currencySymbol: '¥' }, { currencySymbol: '$' }]);

  expect(getRegionCurrencySymbol()).toBe('¥');
});

it('converts the full-width yen sign of the Japanese locale', () => {
  getLocales.mockReturnValue([{ currencySymbol: '￥' }]);

  expect(getRegionCurrencySymbol()).toBe('¥');
});

it.each([null, '¤'])('returns null when the locale reports %p', (currencySymbol) => {
  getLocales.mockReturnValue([{ currencySymbol }]);

  expect(getRegionCurrencySymbol()).toBeNull();
});
