import { screen } from '@testing-library/react-native';
import { getPaint } from '../../src/database/paintRepository';
import { createPaintFixture } from '../helpers/fixtures';
import { renderApp } from '../helpers/renderApp';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../helpers/userActions';

it('4. warns about a brand and code that differ only in case and spaces', async () => {
  await renderApp({ paints: [createPaintFixture({ brand: 'X', code: 'C1' })] });
  await openTab('Paints');

  await pressButton('Add paint');
  await selectOption('Brand', 'Custom…');
  await fillField('Brand', 'x');
  await fillField('Product code', 'c 1');
  await pressButton('Save paint');

  expect(await screen.findByText('You already have this paint')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open it' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save anyway' })).toBeOnTheScreen();
});

const LOW_PAINT = createPaintFixture({
  code: 'L-01',
  name: 'White',
  quantity: 'low',
  ownedCount: 1,
});

async function buyLowPaint() {
  const context = await renderApp({ paints: [LOW_PAINT] });
  await openTab('Paints');
  await pressControl('tab', 'To buy · 1');
  await pressControl('checkbox', 'Bought: L-01 White');
  return context;
}

it('5. restocks a checked paint and removes it from To buy', async () => {
  const { database } = await buyLowPaint();

  expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
  expect(getPaint(database, LOW_PAINT.id)).toMatchObject({ quantity: 'full', ownedCount: 2 });
});

it('5. restores the previous values on Undo', async () => {
  const { database } = await buyLowPaint();

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Bought: L-01 White' })).not.toBeChecked();
  expect(getPaint(database, LOW_PAINT.id)).toEqual(LOW_PAINT);
});
