import { screen } from '@testing-library/react-native';
import { readCollection } from '../../src/database/collectionRepository';
import { createKitFixture, CURRENT_TIMESTAMP } from '../helpers/fixtures';
import { queueChosenPhotos } from '../helpers/pickerResults';
import { renderApp } from '../helpers/renderApp';
import { fillField, pressButton, pressRadio, selectOption } from '../helpers/userActions';

it('1. shows a kit added on a fresh install as an Unopened tile', async () => {
  const { database } = await renderApp();
  expect(screen.getByText('No kits yet')).toBeOnTheScreen();

  await pressButton('Add kit');
  await fillField('Name', 'Test Kit');
  await selectOption('Grade', 'HG');
  await selectOption('Scale', '1/144');
  await fillField('Price', '2500');
  await pressButton('Save kit');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Test Kit, HG, Unopened' })).toBeOnTheScreen();
  expect(readCollection(database).kits).toMatchObject([{ scale: '1/144', priceMinor: 250000 }]);
});

it('2. starts the kit when the offer after its first stage is accepted', async () => {
  const { database, services } = await renderApp({ kits: [createKitFixture()] });
  queueChosenPhotos(services, 2);

  await pressButton(/^Kestrel/);
  await pressButton('Add stage');
  await pressRadio('Assembly');
  await pressButton('Choose');
  await pressButton('Save stage');
  await pressButton('Switch to In progress');

  expect(screen.getByRole('button', { name: 'Status: In progress' })).toBeOnTheScreen();
  expect(await screen.findAllByRole('button', { name: /^View Assembly photo/ })).toHaveLength(2);
  expect(readCollection(database).kits[0].startedAt).toBe(CURRENT_TIMESTAMP);
});

it('3. shows only the kit with the chosen status', async () => {
  await renderApp({
    kits: [
      createKitFixture({ name: 'Kit A', status: 'unopened' }),
      createKitFixture({ name: 'Kit B', status: 'in_progress' }),
      createKitFixture({ name: 'Kit C', status: 'completed' }),
    ],
  });

  await pressRadio('In progress 1');

  expect(screen.getByText(/^Kit [ABC]$/)).toHaveTextContent('Kit B');
});

it('11. still accepts a chosen file after camera access is denied', async () => {
  const { services } = await renderApp();
  services.photoPicker.requestCameraAccess.mockResolvedValue(false);
  queueChosenPhotos(services, 1);

  await pressButton('Add kit');
  await pressButton('Take photo');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

  await pressButton('Choose photo');
  await fillField('Name', 'Test Kit');
  await pressButton('Save kit');

  expect(screen.getByRole('button', { name: 'View cover photo' })).toBeOnTheScreen();
});
