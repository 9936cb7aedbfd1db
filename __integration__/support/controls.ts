import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function pressRadio(name: string) {
  return pressControl('radio', name);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(name));
  await advanceTime();
}

export async function pickDate(fieldName: RegExp, timestamp: string) {
  await pressButton(fieldName);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(timestamp));
  await advanceTime();
}
