import { screen } from '@testing-library/react-native';
import { createKitFixture } from '../helpers/fixtures';
import { createPickedPhotos, queueChosenPhotos } from '../helpers/pickerResults';
import { renderApp, restartApp } from '../helpers/renderApp';
import { fillField, pressButton } from '../helpers/userActions';

/** Opens a kit form and a camera that never returns. */
async function openCameraFromKitForm() {
  const { services } = await renderApp();
  services.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await pressButton('Add kit');
  await fillField('Name', 'Halberd');
  await pressButton('Take photo');
  return services;
}

it('reopens the kit form after the app is killed behind the camera', async () => {
  await restartApp(await openCameraFromKitForm());

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Halberd');
});

it('reopens the kit form after the app is killed behind system settings', async () => {
  const { services } = await renderApp();
  services.photoPicker.requestCameraAccess.mockResolvedValue(false);
  await pressButton('Add kit');
  await pressButton('Take photo');
  await fillField('Name', 'Halberd');
  await pressButton('Open settings');

  await restartApp(services);

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Halberd');
});

it('adds the pending camera photo to the restored stage form', async () => {
  const { services } = await renderApp({ kits: [createKitFixture()] });
  services.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  queueChosenPhotos(services, 2);
  await pressButton(/^Kestrel/);
  await pressButton('Add stage');
  await pressButton('Choose');
  await fillField('Note', 'Test fit');
  await pressButton('Camera');
  services.photoPicker.getPendingPhotos.mockResolvedValueOnce(createPickedPhotos(services, 1));

  await restartApp(services);

  expect(await screen.findByText('3 of 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Test fit');
});

it('does not reopen a restored form after it is saved', async () => {
  const services = await openCameraFromKitForm();
  await restartApp(services);
  await pressButton('Save kit');

  await restartApp(services);

  expect(await screen.findByRole('button', { name: 'Halberd, Unopened' })).toBeOnTheScreen();
});

it('does not reopen a restored form after it is discarded', async () => {
  const services = await openCameraFromKitForm();
  await restartApp(services);
  await pressButton('Close');
  await pressButton('Discard');

  await restartApp(services);

  expect(screen.getByText('No kits yet')).toBeOnTheScreen();
});

it('does not reopen an unchanged form that was closed after a cancelled picker', async () => {
  const { services } = await renderApp();
  await pressButton('Add kit');
  await pressButton('Choose photo');
  await pressButton('Close');

  await restartApp(services);

  expect(screen.getByText('No kits yet')).toBeOnTheScreen();
});

it('reopens the kit form after the app is killed while a duplicate is shown', async () => {
  const kit = createKitFixture();
  const { services } = await renderApp({ kits: [kit] });
  await pressButton('Add kit');
  await fillField('Name', kit.name);
  await pressButton('View');

  await restartApp(services);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(kit.name);
});
