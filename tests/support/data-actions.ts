import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime } from './render-app';

/** Presses the button named `name`, then settles the storage work, the reload and the renders that follow. */
export async function pressAndSettle(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
  await advanceTime();
}
