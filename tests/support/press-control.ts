import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime } from './render-app';

const CONTROL_ROLE = /^(?:button|radio|checkbox|switch|tab|link)$/;

/** Presses the control named `name`, and settles the promises and renders that result. */
export async function pressControl(name, role = CONTROL_ROLE) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
