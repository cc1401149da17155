import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import type { Collection } from '../../src/domain/collection';
import { resetStores } from '../../src/stores/resettableStore';
import { createTestContext } from './createTestContext';
import type { TestServices } from './createTestServices';

/** Starts the app on `services`, with the in-memory state of a new process. */
export async function launchApp(services: TestServices) {
  // With fake timers, the Undo timeout and animations do not depend on the speed of the machine.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  resetStores();
  services.hideSplashScreen.mockClear();
  render(<App services={services} />);
  await waitFor(() => expect(services.hideSplashScreen).toHaveBeenCalled());
}

/** Simulates process death and the next launch. */
export async function restartApp(services: TestServices) {
  screen.unmount();
  await launchApp(services);
}

/** Starts the app on a phone that holds `collection`, and returns its services and database. */
export async function renderApp(collection: Partial<Collection> = {}) {
  const context = await createTestContext(collection);
  await launchApp(context.services);
  return context;
}
