import { screen } from '@testing-library/react-native';
import { darkColors } from '../../src/theme/colors';
import { createKitFixture } from '../helpers/fixtures';
import { renderApp, restartApp } from '../helpers/renderApp';
import { fillField, openTab, pressButton, pressRadio } from '../helpers/userActions';

async function chooseCurrency(optionName) {
  await renderApp({ kits: [createKitFixture({ priceMinor: 275000 })] });
  await pressButton('Settings');
  await pressButton(/Currency symbol/);
  await pressRadio(optionName);
}

it.each(['Kits', 'Paints', 'Gallery', 'Stats'])('opens from the %s tab', async (tabName) => {
  await renderApp();
  await openTab(tabName);

  await pressButton('Settings');

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

it('changes the symbol of a price but not its number', async () => {
  await chooseCurrency('Euro (€)');

  await pressButton('Back');
  await pressButton(/^Kestrel/);

  expect(screen.getByText('€2,750')).toBeOnTheScreen();
});

it('saves a custom symbol', async () => {
  await chooseCurrency('Custom…');

  await fillField('Symbol', ' zł ');
  await pressButton('Save symbol');

  expect(screen.getByText('zł')).toBeOnTheScreen();
});

it.each([
  ['', 'Enter a symbol'],
  ['$1', 'Use letters or signs, not digits'],
  ['dollars', 'Use 5 characters or fewer'],
])('rejects the custom symbol "%s"', async (symbol, expectedMessage) => {
  await chooseCurrency('Custom…');

  await fillField('Symbol', symbol);
  await pressButton('Save symbol');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the dark theme after a restart', async () => {
  const { services } = await renderApp();
  await pressButton('Settings');
  await pressButton(/Appearance/);
  await pressRadio('Dark');

  await restartApp(services);

  expect(screen.getByText('No kits yet')).toHaveStyle({ color: darkColors.onSurface });
});
