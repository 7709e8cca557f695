import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime } from './render-app';

/** Presses the control with the accessibility label `label`, whatever its role. */
export async function pressLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}
