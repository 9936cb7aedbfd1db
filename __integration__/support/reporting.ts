import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

export async function fileReport(severity = 'Serious') {
  await pressButton('Report');
  fireEvent.press(screen.getByRole('radio', { name: severity }));
  await pressButton('Send');
}
