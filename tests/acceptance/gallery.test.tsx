import { screen } from '@testing-library/react-native';
import { createKitFixture } from '../helpers/fixtures';
import { renderApp } from '../helpers/renderApp';
import { openTab, pressButton, selectOption } from '../helpers/userActions';

it('8. shows a kit in Gallery once it is set to Completed', async () => {
  await renderApp({ kits: [createKitFixture()] });
  await openTab('Gallery');
  expect(screen.getByText('No completed kits yet')).toBeOnTheScreen();

  await pressButton('Go to Kits');
  await pressButton(/^Kestrel/);
  await selectOption('Status', 'Completed');
  await pressButton('Back');
  await openTab('Gallery');

  expect(screen.getByRole('button', { name: 'View photos of Kestrel Mk-II' })).toBeOnTheScreen();
});

it('8. opens the share sheet with a PNG of a Completed kit', async () => {
  const { services } = await renderApp({ kits: [createKitFixture()] });
  await pressButton(/^Kestrel/);
  await selectOption('Status', 'Completed');

  await pressButton('Share card');
  await pressButton('Share');

  const [name] = services.files.listFileNames('exports');
  expect(name).toMatch(/\.png$/);
  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    { directory: 'exports', name },
    'image/png',
  );
});
