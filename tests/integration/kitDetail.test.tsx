import { fireEvent, screen } from '@testing-library/react-native';
import { readCollection } from '../../src/database/collectionRepository';
import { createKitFixture, createPhotoFixture, createStageFixture } from '../helpers/fixtures';
import { renderApp } from '../helpers/renderApp';
import { advanceTime, fillField, pressButton, selectOption } from '../helpers/userActions';

const kit = createKitFixture();
const stage = createStageFixture({ kitId: kit.id, note: 'Test fit' });

async function openKitDetail(collection) {
  const context = await renderApp(collection);
  await pressButton(/^Kestrel/);
  return context;
}

it('shows an edited name on the tile after going back', async () => {
  await openKitDetail({ kits: [kit] });

  await pressButton('Edit kit');
  await fillField('Name', 'Kestrel Mk-III');
  await pressButton('Save kit');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Kestrel Mk-III, HG, Unopened' })).toBeOnTheScreen();
});

it('restores completedAt when leaving Completed is undone', async () => {
  const completedKit = { ...kit, status: 'completed', completedAt: '2019-05-04T10:00:00.000Z' };
  const { database } = await openKitDetail({ kits: [completedKit] });

  await selectOption('Status', 'In progress');
  await pressButton('Undo');

  expect(readCollection(database).kits).toEqual([completedKit]);
});

it('changes nothing when the current status is chosen', async () => {
  const { database } = await openKitDetail({ kits: [kit] });

  await selectOption('Status', 'Unopened');

  expect(readCollection(database).kits).toEqual([kit]);
});

it('keeps the kit when deletion is cancelled', async () => {
  const { database } = await openKitDetail({ kits: [kit] });

  await pressButton('More options');
  await pressButton('Delete kit');
  await pressButton('Cancel');

  expect(readCollection(database).kits).toEqual([kit]);
});

it('shows a placeholder for a photo that fails to load', async () => {
  const cover = createPhotoFixture({ ownerType: 'kit', ownerId: kit.id });
  await openKitDetail({ kits: [{ ...kit, coverPhotoId: cover.id }], photos: [cover] });

  fireEvent(screen.getByTestId('photo-image'), 'error', { nativeEvent: { error: 'ENOENT' } });

  expect(screen.getByTestId('photo-placeholder')).toBeOnTheScreen();
});

it('keeps the status when the offer after the first stage is declined', async () => {
  await openKitDetail({ kits: [kit] });

  await pressButton('Add stage');
  await pressButton('Save stage');
  await pressButton('Keep as Unopened');

  expect(screen.getByRole('button', { name: 'Status: Unopened' })).toBeOnTheScreen();
});

it('makes no offer after a second stage', async () => {
  await openKitDetail({ kits: [kit], stages: [stage] });

  await pressButton('Add stage');
  await pressButton('Save stage');

  expect(screen.getByText('Build log · 2 stages')).toBeOnTheScreen();
  expect(screen.queryByText('Start this build?')).not.toBeOnTheScreen();
});

it('creates one stage for a double tap on Save stage', async () => {
  const { database } = await openKitDetail({ kits: [kit] });
  await pressButton('Add stage');
  const saveButton = screen.getByRole('button', { name: 'Save stage' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(readCollection(database).stages).toHaveLength(1);
});

it('shows an edited stage note in the timeline', async () => {
  await openKitDetail({ kits: [kit], stages: [stage] });

  await pressButton(/^Edit stage/);
  await fillField('Note', 'Glued the hip');
  await pressButton('Save stage');

  expect(screen.getByText('Glued the hip')).toBeOnTheScreen();
});

it('removes a deleted stage from the timeline', async () => {
  await openKitDetail({ kits: [kit], stages: [stage] });

  await pressButton(/^Edit stage/);
  await pressButton('Delete stage');
  await pressButton('Delete');

  expect(screen.getByText('No stages yet')).toBeOnTheScreen();
});
