import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './controls';

export async function fileReport(severity = 'Serious') {
  await pressButton('Report');
  fireEvent.press(screen.getByRole('radio', { name: severity }));
  await pressButton('Send');
}
