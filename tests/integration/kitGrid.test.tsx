import { screen } from '@testing-library/react-native';
import { createKitFixture } from '../helpers/fixtures';
import { getListTexts } from '../helpers/getListTexts';
import { renderApp } from '../helpers/renderApp';
import { fillField, pressButton, pressRadio } from '../helpers/userActions';

const kits = [
  createKitFixture({ name: 'Kit 2', series: 'Polar Line' }),
  createKitFixture({ name: 'Kit 10', series: 'Orbit Frontier' }),
];

function getTileNames() {
  return getListTexts(/^Kit \d+$/);
}

it('finds a kit by its series', async () => {
  await renderApp({ kits });

  await fillField('Search name or series', 'polar');

  expect(getTileNames()).toEqual(['Kit 2']);
});

it('sorts by the order chosen in the sort sheet', async () => {
  await renderApp({ kits });

  await pressButton('Sort kits');
  await pressRadio('Name');

  expect(getTileNames()).toEqual(['Kit 2', 'Kit 10']);
});

it('names the query that matches no kit', async () => {
  await renderApp({ kits });

  await fillField('Search name or series', 'zeppelin');

  expect(screen.getByText('Nothing in your stash matches “zeppelin”.')).toBeOnTheScreen();
});

it('starts a new kit from a query that matches no kit', async () => {
  await renderApp({ kits });
  await fillField('Search name or series', 'Zeppelin ');

  await pressButton('Add it to the stash');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zeppelin');
});

it('explains a status without kits', async () => {
  await renderApp({ kits });

  await pressRadio('On hold 0');

  expect(screen.getByText('No kits with this status')).toBeOnTheScreen();
});
