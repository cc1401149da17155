import { isSameCurrency } from './currency';

it.each([
  ['USD', '$', true],
  ['yen', '¥', true],
  ['円', '￥', true],
  ['eur', '€', true],
  ['credits', 'Credits', true],
  ['USD', '¥', false],
  ['CAD', 'US$', false],
])('isSameCurrency(%s, %s) is %s', (firstLabel, secondLabel, expectedResult) => {
  expect(isSameCurrency(firstLabel, secondLabel)).toBe(expectedResult);
});
