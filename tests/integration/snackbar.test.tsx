import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createPaintFixture } from '../helpers/fixtures';
import { renderApp } from '../helpers/renderApp';
import { advanceTime, fillField, openTab, pressButton } from '../helpers/userActions';

async function cycleQuantity(name: string) {
  await renderApp({ paints: [createPaintFixture({ code: null, name, quantity: 'full' })] });
  await openTab('Paints');
  fireEvent(await screen.findByText(name), 'longPress');
  await advanceTime(0);
}

afterEach(() => jest.restoreAllMocks());

it('truncates a long name and keeps the outcome', async () => {
  await cycleQuantity('Extra Dark Sea Grey for Naval Aircraft Upper Surfaces');

  expect(screen.getByText('Extra Dark Sea Grey for Naval Ai… set to Half')).toBeOnTheScreen();
});

it('dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await cycleQuantity('Rust');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('Undo while the paint form is open', () => {
  async function undoInChangedForm() {
    await cycleQuantity('Rust');
    await pressButton(/^Rust/);
    await fillField('Notes', 'Top drawer');
    await pressButton('Undo');
  }

  it('shows the restored quantity', async () => {
    await undoInChangedForm();

    expect(screen.getByRole('radio', { name: 'Full' })).toBeChecked();
  });

  it('keeps the typed text', async () => {
    await undoInChangedForm();

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Top drawer');
  });

  it('still asks before discarding the typed text', async () => {
    await undoInChangedForm();

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
