import { screen } from '@testing-library/react-native';
import { createRecipeCollection } from '../helpers/mixFixtures';
import { renderApp } from '../helpers/renderApp';
import { fillField, pressButton, pressRadio } from '../helpers/userActions';

/** Matches an ingredient amount, but none of the preset totals. */
const AMOUNT_PATTERN = /^(?!40 drops)(\d+\.\d ml|\d+ drops?|trace)$/;

function getAmountTexts() {
  return screen.queryAllByText(AMOUNT_PATTERN).map((element) => element.props.children);
}

async function enterCustomTotal(text: string, unit: string) {
  await pressRadio('Other');
  await pressRadio(unit);
  await fillField('Total amount', text);
}

beforeEach(async () => {
  await renderApp(createRecipeCollection());
  await pressButton(/^Kestrel/);
  await pressButton('Open recipe: Chest blue · 3:1 + 150% thinner');
});

it('starts with the amounts for 10 ml', () => {
  expect(getAmountTexts()).toEqual(['3.0 ml', '1.0 ml', '6.0 ml']);
});

it('shows the amounts of a preset in drops', async () => {
  await pressRadio('40 drops');

  expect(getAmountTexts()).toEqual(['12 drops', '4 drops', '24 drops']);
});

it('shows an amount that rounds to zero as a trace', async () => {
  await enterCustomTotal('3', 'drops');

  expect(getAmountTexts()).toEqual(['1 drop', 'trace', '2 drops']);
});

it('shows an error in place of amounts for a total out of range', async () => {
  await enterCustomTotal('5000', 'ml');

  expect(screen.getByText(/^Enter 0.1 to 1000 ml/)).toBeOnTheScreen();
  expect(getAmountTexts()).toEqual([]);
});
