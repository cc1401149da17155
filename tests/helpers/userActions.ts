import { act, fireEvent, screen } from '@testing-library/react-native';

type ControlName = string | RegExp;

/** Advances the fake timers, and settles the promises and renders that they cause. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function fireAndSettle(element, eventName: string, ...eventArguments: unknown[]) {
  fireEvent(element, eventName, ...eventArguments);
  await advanceTime(0);
}

export async function pressControl(role: string, name: ControlName) {
  await fireAndSettle(await screen.findByRole(role, { name }), 'press');
}

export function pressButton(name: ControlName) {
  return pressControl('button', name);
}

export function pressRadio(name: ControlName) {
  return pressControl('radio', name);
}

export async function openTab(tabName: string) {
  await fireAndSettle(await screen.findByLabelText(`${tabName} tab`), 'press');
}

export async function fillField(label: string, text: string) {
  await fireAndSettle(await screen.findByLabelText(label), 'changeText', text);
}

/** Opens the picker field `label` and chooses an option in its sheet. */
export async function selectOption(label: string, optionName: string) {
  await pressButton(new RegExp(`^${label}:`));
  await pressRadio(optionName);
}

export async function selectDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}:`));
  await fireAndSettle(screen.getByTestId('date-picker'), 'select', date);
}
