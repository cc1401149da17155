import { screen } from '@testing-library/react-native';
import { createKitFixture } from '../helpers/fixtures';
import { renderApp } from '../helpers/renderApp';
import { openTab } from '../helpers/userActions';

it('7. shows the completion rate, the total and the kits without price', async () => {
  await renderApp({
    kits: [
      createKitFixture({ priceMinor: 100000, status: 'completed' }),
      createKitFixture({ priceMinor: 200000 }),
      createKitFixture({ priceMinor: null }),
      createKitFixture({ priceMinor: 300000 }),
    ],
  });

  await openTab('Stats');

  expect(screen.getByText('25%')).toBeOnTheScreen();
  expect(screen.getByText('¥6,000')).toBeOnTheScreen();
  expect(screen.getByText('1 kit without price')).toBeOnTheScreen();
});
