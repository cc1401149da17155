import { screen } from '@testing-library/react-native';
import { createTestContext } from '../helpers/createTestContext';
import { createKitFixture } from '../helpers/fixtures';
import { launchApp, renderApp } from '../helpers/renderApp';
import { pressButton } from '../helpers/userActions';

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('opens the intact collection on Retry after the database failed to open', async () => {
  const { services } = await createTestContext({ kits: [createKitFixture()] });
  services.openSqliteConnection.mockRejectedValueOnce(new Error('unable to open database file'));
  await launchApp(services);
  expect(screen.getByText('Could not open your collection')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(await screen.findByText('Kestrel Mk-II')).toBeOnTheScreen();
});

it('shows a screen on Retry after its query failed', async () => {
  const { database } = await renderApp({ kits: [createKitFixture()] });
  database.connection.execSync('ALTER TABLE stages RENAME TO unavailable_stages');
  await pressButton(/^Kestrel/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  database.connection.execSync('ALTER TABLE unavailable_stages RENAME TO stages');

  await pressButton('Retry');

  expect(screen.getByText('No stages yet')).toBeOnTheScreen();
});

it('opens the kit grid when the draft is unreadable', async () => {
  const { services, database } = await createTestContext();
  database.connection.execSync(`INSERT INTO drafts VALUES (1, '{"form":')`);

  await launchApp(services);

  expect(screen.getByText('No kits yet')).toBeOnTheScreen();
});
