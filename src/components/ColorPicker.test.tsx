import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { advanceTime, fillField } from '../../tests/helpers/userActions';
import { ColorPicker } from './ColorPicker';

const ANIMATION_DURATION_MS = 500;

function ControlledColorPicker({ initialHexText }) {
  const [hexText, setHexText] = useState(initialHexText);
  return <ColorPicker hexText={hexText} onChange={setHexText} />;
}

async function renderPicker(initialHexText) {
  render(<ControlledColorPicker initialHexText={initialHexText} />);
  await advanceTime(ANIMATION_DURATION_MS);
}

async function enterHexText(hexText) {
  await fillField('Hex colour', hexText);
  await advanceTime(ANIMATION_DURATION_MS);
}

async function adjustSlider(label, actionName) {
  fireEvent(screen.getByRole('adjustable', { name: label }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(ANIMATION_DURATION_MS);
}

function getHexText() {
  return screen.getByLabelText('Hex colour').props.value;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

it.each(['', '#42', '#426', '4266a6', '#4266A7', 'blue'])('keeps typed text %j', async (text) => {
  await renderPicker('#FF0000');

  await enterHexText(text);

  expect(getHexText()).toBe(text);
});

it.each([
  { label: 'Hue', actionName: 'increment', expectedHex: '#FF0400' },
  { label: 'Saturation and brightness', actionName: 'decrement', expectedHex: '#FF0303' },
])(
  'reports $expectedHex after $actionName on $label',
  async ({ label, actionName, expectedHex }) => {
    await renderPicker('#FF0000');

    await adjustSlider(label, actionName);

    expect(getHexText()).toBe(expectedHex);
  },
);

it('moves the sliders to a typed color', async () => {
  await renderPicker('#FF0000');

  await enterHexText('#0000FF');
  await adjustSlider('Hue', 'increment');

  expect(getHexText()).toBe('#0400FF');
});

it('keeps the sliders at the last valid color while the text is invalid', async () => {
  await renderPicker('#FF0000');

  await enterHexText('#00');
  await adjustSlider('Hue', 'increment');

  expect(getHexText()).toBe('#FF0400');
});

it('keeps the hue when a slider passes through gray', async () => {
  await renderPicker('#FEFEFF');

  await adjustSlider('Saturation and brightness', 'decrement');
  await adjustSlider('Saturation and brightness', 'increment');

  expect(getHexText()).toBe('#FCFCFF');
});

it('shows error beside the input', async () => {
  render(<ColorPicker hexText="blue" onChange={jest.fn()} error="Enter a hex colour" />);
  await advanceTime(ANIMATION_DURATION_MS);

  expect(screen.getByText('Enter a hex colour')).toBeOnTheScreen();
});
