import { screen } from 'expo-router/testing-library';
import { getLastAnnouncement } from '../support/announcements';
import { pressControl } from '../support/press-control';
import { advanceTime, renderApp } from '../support/render-app';

const openPasswordTool = () => renderApp({ url: '/tools?tool=password' });

async function copyPassword({ services }) {
  await pressControl('Copy result');
  return services.clipboard.text;
}

test('Copy copies the password that is shown', async () => {
  const password = await copyPassword(await openPasswordTool());
  expect(password).toHaveLength(16);
  expect(screen.getByTestId('password-text')).toHaveTextContent(password);
});

test('every character of the longest password is shown', async () => {
  const app = await openPasswordTool();
  await pressControl('64');
  const password = await copyPassword(app);
  expect(password).toHaveLength(64);
  expect(screen.getByTestId('password-text')).toHaveTextContent(password);
});

test('"Generate another" replaces the password', async () => {
  const app = await openPasswordTool();
  const firstPassword = await copyPassword(app);
  await pressControl('Generate another');
  expect(await copyPassword(app)).not.toBe(firstPassword);
});

test('a re-render without a change of options keeps the password', async () => {
  const app = await openPasswordTool();
  const firstPassword = await copyPassword(app);
  await pressControl('16');
  expect(await copyPassword(app)).toBe(firstPassword);
});

test('the last character set cannot be turned off', async () => {
  const app = await openPasswordTool();
  for (const label of ['Uppercase letters', 'Lowercase letters', 'Symbols', 'Digits'])
    await pressControl(label);
  expect(screen.getByText('Keep at least one kind of character.')).toBeOnTheScreen();
  expect(await copyPassword(app)).toMatch(/^\d{16}$/);
});

test('the options survive a relaunch', async () => {
  const app = await openPasswordTool();
  await pressControl('Words');
  await pressControl('Period');
  expect(await copyPassword(await app.relaunch())).toMatch(/^[a-z]+(\.[a-z]+){7}$/);
});

test('a password is never written to storage, which is the source of history and backups', async () => {
  const app = await openPasswordTool();
  await pressControl('Symbols');
  const password = await copyPassword(app);
  await app.relaunch();
  expect([...app.services.storage.values.values()].join()).not.toContain(password);
});

test('a screen reader announces the strength and not the password', async () => {
  await openPasswordTool();
  await advanceTime(1000);
  expect(getLastAnnouncement()).toEqual('Very strong · 102 bits of entropy');
});
