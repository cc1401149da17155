import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from '../helpers/renderApp';
import { pressButton } from '../helpers/userActions';

it('sets no flexGrow on a button in a column, which Yoga would stretch', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Add kit' })).not.toHaveStyle({ flexGrow: 1 });
});

it.each([
  [1, 2],
  [2, 4],
  [3.5, 4],
])('at fontScale %d, limits a row title to %d lines', async (fontScale, expectedLineCount) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await renderApp();

  await pressButton('Settings');

  expect(screen.getByText('Currency symbol')).toHaveProp('numberOfLines', expectedLineCount);
});
