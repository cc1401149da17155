import { screen } from '@testing-library/react-native';
import { createKitFixture, createPaintFixture } from '../helpers/fixtures';
import { renderApp } from '../helpers/renderApp';
import { openTab, pressButton, pressRadio, selectOption } from '../helpers/userActions';

it('shows zeros for an empty collection', async () => {
  await renderApp();

  await openTab('Stats');

  expect(screen.getByLabelText(/^Kits owned: 0\./)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Total spent: ¥0\./)).toBeOnTheScreen();
  expect(screen.getByText('0%')).toBeOnTheScreen();
});

it('explains a spend chart without bars', async () => {
  await renderApp();

  await openTab('Stats');

  expect(screen.getByText('Kits bought in the last 12 months show here.')).toBeOnTheScreen();
});

it('uses the plural for two kits without price', async () => {
  await renderApp({ kits: [createKitFixture(), createKitFixture()] });

  await openTab('Stats');

  expect(screen.getByText('2 kits without price')).toBeOnTheScreen();
});

it('shows the amount of a tapped month', async () => {
  await renderApp({ kits: [createKitFixture({ priceMinor: 2450, purchaseDate: '2026-12-31' })] });
  await openTab('Stats');

  await pressRadio('December 2026: ¥24.50');

  expect(screen.getByText('Dec 2026 · ¥24.50')).toBeOnTheScreen();
});

it('lists the ninth brand after Show all', async () => {
  await renderApp({ paints: [...'ABCDEFGHI'].map((brand) => createPaintFixture({ brand })) });
  await openTab('Stats');

  await pressButton('Show all 9 brands');

  expect(screen.getByLabelText('I: 1 paint')).toBeOnTheScreen();
});

it('reflects a change made on another tab', async () => {
  await renderApp({ kits: [createKitFixture()] });
  await openTab('Stats');
  await openTab('Kits');
  await pressButton(/^Kestrel/);
  await selectOption('Status', 'Completed');
  await pressButton('Back');

  await openTab('Stats');

  expect(screen.getByText('100%')).toBeOnTheScreen();
});
