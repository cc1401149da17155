import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createKitFixture } from '../helpers/fixtures';
import { renderApp } from '../helpers/renderApp';
import { pressButton } from '../helpers/userActions';

async function openStatusSheet() {
  await pressButton(/^Kestrel/);
  await pressButton(/^Status/);
}

afterEach(() => jest.restoreAllMocks());

it('hides the screen behind an open sheet from screen readers', async () => {
  await renderApp({ kits: [createKitFixture()] });

  await openStatusSheet();

  expect(screen.queryByRole('button', { name: 'Add stage' })).not.toBeOnTheScreen();
});

it('closes only the sheet on Android Back', async () => {
  await renderApp({ kits: [createKitFixture()] });
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openStatusSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(screen.getByRole('button', { name: 'Add stage' })).toBeOnTheScreen();
});
