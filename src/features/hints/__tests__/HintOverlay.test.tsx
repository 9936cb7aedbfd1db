import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useCopilot } from 'react-native-copilot';

import { HintOverlay } from '../HintOverlay';

jest.mock('react-native-copilot', () => ({ useCopilot: jest.fn() }));

test("Android's back button ends the hints", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const stop = jest.fn();
  useCopilot.mockReturnValue({ stop, currentStepNumber: 1, totalStepsNumber: 3 });
  render(<HintOverlay />);

  fireEvent(screen.getByTestId('hint-modal'), 'requestClose');

  expect(stop).toHaveBeenCalled();
});
