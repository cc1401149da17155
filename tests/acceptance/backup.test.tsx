import { screen } from '@testing-library/react-native';
import {
  createLinkedCollection,
  readFileText,
  readStorageSnapshot,
  readUserData,
} from '../helpers/backup';
import { queuePickedDocument } from '../helpers/pickerResults';
import { renderApp } from '../helpers/renderApp';
import { pressButton } from '../helpers/userActions';

it('9. restores all kits, paints, recipes and photo bytes after a reinstall', async () => {
  const oldInstall = await renderApp(createLinkedCollection());
  await pressButton('Settings');
  await pressButton('Export backup');
  const [sharedFile] = oldInstall.services.sharing.shareFile.mock.lastCall;
  screen.unmount();

  const newInstall = await renderApp();
  queuePickedDocument(newInstall.services, readFileText(oldInstall, sharedFile));
  await pressButton('Restore a backup');
  await pressButton('Restore backup');

  expect(
    await screen.findByRole('button', { name: 'Kestrel Mk-II, HG, Unopened' }),
  ).toBeOnTheScreen();
  expect(readUserData(newInstall)).toEqual(readUserData(oldInstall));
});

it('10. rejects an unrelated JSON file and keeps the data', async () => {
  const context = await renderApp(createLinkedCollection());
  const initialSnapshot = readStorageSnapshot(context);
  queuePickedDocument(context.services, '{"name":"shopping list","items":["cement"]}');

  await pressButton('Settings');
  await pressButton('Import backup');

  expect(screen.getByText('Not a valid backup file')).toBeOnTheScreen();
  expect(readStorageSnapshot(context)).toEqual(initialSnapshot);
});
