import { fireEvent, screen } from '@testing-library/react-native';
import { fillDisk } from '../helpers/fillDisk';
import { createKitFixture, createPhotoFixture, createStageFixture } from '../helpers/fixtures';
import { queueChosenPhotos } from '../helpers/pickerResults';
import { renderApp } from '../helpers/renderApp';
import { advanceTime, pressButton } from '../helpers/userActions';

const ENCODING_DURATION_MS = 60_000;
const kit = createKitFixture();

async function openStageForm() {
  const context = await renderApp({ kits: [kit] });
  await pressButton(/^Kestrel/);
  await pressButton('Add stage');
  return context;
}

function delayEncoding(services) {
  const encodeJpeg = services.encodeJpeg.getMockImplementation();
  services.encodeJpeg.mockImplementation(async (sourceUri) => {
    await new Promise((resolve) => setTimeout(resolve, ENCODING_DURATION_MS));
    return encodeJpeg(sourceUri);
  });
}

async function discardForm() {
  await pressButton('Close');
  await pressButton('Discard');
}

it('keeps 10 photos of a larger selection', async () => {
  const { services } = await openStageForm();
  queueChosenPhotos(services, 12);

  await pressButton('Choose');

  expect(screen.getByText('10 of 10')).toBeOnTheScreen();
  expect(services.files.filesByUri.size).toBe(10);
});

it('shows progress and disables Save while photos are stored', async () => {
  const { services } = await openStageForm();
  queueChosenPhotos(services, 3);
  delayEncoding(services);

  await pressButton('Choose');
  await advanceTime(ENCODING_DURATION_MS);

  expect(screen.getByRole('progressbar', { name: 'Adding photo 2 of 3' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save stage' })).toBeDisabled();
});

it('keeps the other photos when one cannot be decoded', async () => {
  const { services } = await openStageForm();
  queueChosenPhotos(services, 3);
  services.encodeJpeg.mockRejectedValueOnce(new Error('Unsupported image format'));

  await pressButton('Choose');

  expect(screen.getByText('1 photo could not be read')).toBeOnTheScreen();
  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
});

it('reports a full disk while storing a photo', async () => {
  const context = await openStageForm();
  queueChosenPhotos(context.services, 1);
  fillDisk(context);

  await pressButton('Choose');

  expect(screen.getByText('Could not save — free some space')).toBeOnTheScreen();
});

it('opens one picker for a double tap', async () => {
  const { services } = await openStageForm();
  const chooseButton = screen.getByRole('button', { name: 'Choose' });

  fireEvent.press(chooseButton);
  fireEvent.press(chooseButton);
  await advanceTime(0);

  expect(services.photoPicker.choosePhotos).toHaveBeenCalledTimes(1);
});

it('reports a camera that fails to launch', async () => {
  const { services } = await openStageForm();
  services.photoPicker.takePhoto.mockRejectedValue(new Error('No camera activity'));

  await pressButton('Camera');

  expect(screen.getByText('Could not open the camera')).toBeOnTheScreen();
});

it('leaves no file behind after Discard', async () => {
  const { services } = await openStageForm();
  queueChosenPhotos(services, 2);
  await pressButton('Choose');

  await discardForm();

  expect(services.files.filesByUri.size).toBe(0);
});

it('leaves no file behind after Discard during processing', async () => {
  const { services } = await openStageForm();
  queueChosenPhotos(services, 2);
  delayEncoding(services);
  await pressButton('Choose');

  await discardForm();
  await advanceTime(2 * ENCODING_DURATION_MS);

  expect(services.files.filesByUri.size).toBe(0);
});

it('deletes an unsaved cover when another replaces it', async () => {
  const { services } = await renderApp();
  queueChosenPhotos(services, 1);
  queueChosenPhotos(services, 1);
  await pressButton('Add kit');

  await pressButton('Choose photo');
  await pressButton('Choose photo');

  expect(services.files.filesByUri.size).toBe(1);
});

it('keeps the file of a saved photo whose removal is discarded', async () => {
  const stage = createStageFixture({ kitId: kit.id });
  const photo = createPhotoFixture({ ownerType: 'stage', ownerId: stage.id });
  const { services } = await renderApp({ kits: [kit], stages: [stage], photos: [photo] });
  await pressButton(/^Kestrel/);
  await pressButton(/^Edit stage/);
  await pressButton('Remove photo 1');

  await discardForm();

  expect(services.files.listFileNames('photos')).toEqual([photo.fileUri]);
});
