import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}
