import { fireEvent, screen } from '@testing-library/react-native';
import { readCollection } from '../../src/database/collectionRepository';
import { toCalendarDate } from '../../src/domain/dates';
import { fillDisk } from '../helpers/fillDisk';
import { createKitFixture } from '../helpers/fixtures';
import { queueChosenPhotos } from '../helpers/pickerResults';
import { renderApp, restartApp } from '../helpers/renderApp';
import {
  advanceTime,
  fillField,
  pressButton,
  selectDate,
  selectOption,
} from '../helpers/userActions';

async function openNamedKitForm(name, collection) {
  const context = await renderApp(collection);
  await pressButton('Add kit');
  await fillField('Name', name);
  return context;
}

it('shows field errors and saves nothing for invalid input', async () => {
  const { database } = await openNamedKitForm(' ');
  await fillField('Price', '-5');

  await pressButton('Save kit');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText('Enter a price like 2500 or 24.99')).toBeOnTheScreen();
  expect(readCollection(database).kits).toEqual([]);
});

it('keeps a saved kit after a restart', async () => {
  const { services } = await openNamedKitForm('Halberd');
  await pressButton('Save kit');

  await restartApp(services);

  expect(await screen.findByRole('button', { name: 'Halberd, Unopened' })).toBeOnTheScreen();
});

it('names the kit that the user may already own', async () => {
  await openNamedKitForm('bulwark type 4', {
    kits: [createKitFixture({ name: 'Bulwark Type-4' })],
  });

  expect(screen.getByText('You may already own this')).toBeOnTheScreen();
  expect(screen.getByText('Bulwark Type-4 · HG · Unopened')).toBeOnTheScreen();
});

it('saves a kit despite the already-owned notice', async () => {
  const { database } = await openNamedKitForm('Kestrel Mk-II', { kits: [createKitFixture()] });

  await pressButton('Save kit');

  expect(readCollection(database).kits).toHaveLength(2);
});

it('carries only grade and scale over after Save and add another', async () => {
  const { database } = await openNamedKitForm('First');
  await selectOption('Grade', 'MG');
  await selectOption('Scale', '1/100');
  await fillField('Price', '10');

  await pressButton('Save and add another');
  await fillField('Name', 'Second');
  await pressButton('Save kit');

  expect(readCollection(database).kits).toMatchObject([
    { name: 'First', priceMinor: 1000 },
    { name: 'Second', grade: 'MG', scale: '1/100', priceMinor: null },
  ]);
});

it('offers a saved custom grade in the picker', async () => {
  await openNamedKitForm('Halberd');
  await selectOption('Grade', 'Custom…');
  await fillField('Grade', 'RE/100');
  await pressButton('Save and add another');

  await pressButton('Grade: RE/100');

  expect(screen.getByRole('radio', { name: 'RE/100' })).toBeChecked();
});

it('creates one kit for a double tap on Save and add another', async () => {
  const { database } = await openNamedKitForm('Halberd');
  const saveButton = screen.getByRole('button', { name: 'Save and add another' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(readCollection(database).kits).toHaveLength(1);
});

it('logs a kit that was completed years ago', async () => {
  const { database } = await openNamedKitForm('Halberd');
  await selectOption('Status', 'Completed');
  await selectDate('Completed date', '2019-05-04');

  await pressButton('Save kit');

  expect(toCalendarDate(readCollection(database).kits[0].completedAt)).toBe('2019-05-04');
});

it('takes the date of an inline calendar when Done is pressed', async () => {
  const { services } = await openNamedKitForm('Halberd');
  services.datePicker.presentation = 'inline';

  await selectDate('Purchase date', '2026-03-01');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Purchase date: 1 Mar 2026' })).toBeOnTheScreen();
});

it('keeps the typed text when the user declines to discard', async () => {
  await openNamedKitForm('Halberd');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Halberd');
});

it('closes an unchanged form without a question', async () => {
  await openNamedKitForm('');

  await pressButton('Close');

  expect(screen.getByText('No kits yet')).toBeOnTheScreen();
});

it('keeps the form and its photo through a full disk', async () => {
  const context = await openNamedKitForm('Halberd');
  queueChosenPhotos(context.services, 1);
  await pressButton('Choose photo');
  const freeDiskSpace = fillDisk(context);

  await pressButton('Save kit');
  expect(screen.getByText('Could not save — free some space')).toBeOnTheScreen();
  freeDiskSpace();
  await pressButton('Save kit');

  const { kits, photos } = readCollection(context.database);
  expect(kits).toMatchObject([{ name: 'Halberd', coverPhotoId: photos[0].id }]);
  expect(context.services.files.listFileNames('photos')).toEqual([photos[0].fileUri]);
});
