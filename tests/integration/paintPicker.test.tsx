import { screen } from '@testing-library/react-native';
import { togglePaints } from '../helpers/mixActions';
import { createCabinetCollection, createRecipeCollection } from '../helpers/mixFixtures';
import { renderApp, restartApp } from '../helpers/renderApp';
import { fillField, pressButton, pressControl } from '../helpers/userActions';

const SEARCH_LABEL = 'Search code, name or brand';

async function openPaintPicker(collection = createCabinetCollection()) {
  const context = await renderApp(collection);
  await pressButton(/^Kestrel/);
  await pressButton('Add stage');
  await fillField('Note', 'First coat');
  await pressButton('Add paints');
  return context;
}

it('shows only the paints that match the search', async () => {
  await openPaintPicker();

  await fillField(SEARCH_LABEL, 'whi');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/^White/);
});

it('keeps a checked paint that the search hides', async () => {
  await openPaintPicker();
  await pressControl('checkbox', /^Blue/);
  await fillField(SEARCH_LABEL, 'white');
  await pressControl('checkbox', /^White/);

  await pressButton('Done');

  expect(screen.getAllByLabelText(/^Parts of/)).toHaveLength(2);
});

it('keeps the selection when it is left with Back', async () => {
  await openPaintPicker();
  await pressControl('checkbox', /^Blue/);

  await pressButton('Back');

  expect(screen.getByLabelText('Parts of Blue')).toBeOnTheScreen();
});

it('removes the row of an unchecked paint', async () => {
  await openPaintPicker();
  await pressControl('checkbox', /^Blue/);
  await pressButton('Done');

  await togglePaints('Blue');

  expect(screen.queryByLabelText('Parts of Blue')).toBeNull();
});

it('leaves the form unchanged when no paint is toggled', async () => {
  await renderApp(createRecipeCollection());
  await pressButton(/^Kestrel/);
  await pressButton(/^Edit stage/);
  await togglePaints();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Add stage' })).toBeOnTheScreen();
});

it('adds a missing paint without losing the stage', async () => {
  await openPaintPicker();
  await fillField(SEARCH_LABEL, 'Rust');

  await pressButton('Add it to the cabinet');
  await pressButton('Save paint');
  await pressButton('Done');

  expect(screen.getByLabelText('Parts of Rust')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('First coat');
});

it('offers a new paint when the cabinet is empty', async () => {
  await openPaintPicker({ ...createCabinetCollection(), paints: [] });

  expect(screen.getByText('Cabinet is empty')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New paint' })).toBeOnTheScreen();
});

it('reopens the stage form after the app is killed in the picker', async () => {
  const { services } = await openPaintPicker();

  await restartApp(services);

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('First coat');
});
