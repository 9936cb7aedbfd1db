import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

/** Taps Send and waits for the form to close. */
export async function sendReport() {
  await pressButton('Send');
  await advanceTime(500);
}

export async function fileReport(severity = 'Serious') {
  await pressButton('Report');
  fireEvent.press(screen.getByRole('radio', { name: severity }));
  await sendReport();
}
