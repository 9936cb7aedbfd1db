import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './pressButton';
import { advanceTime, renderApp } from './renderApp';

export async function pressRadio(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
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

export async function renderEventSetup(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ role: 'HQ', ...options });
  await openTab('Stages');
  await pressButton(/^Event setup/);
  return app;
}
