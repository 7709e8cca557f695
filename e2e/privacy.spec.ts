import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, test, type Request } from '@playwright/test';
import { openApp } from './support/scene';

const BUILD_DIRECTORY = path.join(__dirname, '../dev/dist');

/** True for the page and for a GET of a file of the build without a query, which could carry data. */
function isOwnFileRequest(request: Request, baseURL: string) {
  const url = new URL(request.url());
  if (url.origin !== baseURL || request.method() !== 'GET' || url.search !== '') return false;
  return existsSync(path.join(BUILD_DIRECTORY, decodeURIComponent(url.pathname)));
}

test('the app requests only its own files while a user visits the main screens', async ({
  page,
  baseURL,
}) => {
  const requests: Request[] = [];
  const socketUrls: string[] = [];
  page.context().on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => socketUrls.push(socket.url()));
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

  await openApp(page);
  for (const key of ['6', 'multiply', '7', 'equals']) await page.getByTestId(`key-${key}`).tap();
  await expect(page.getByTestId('display-value')).toHaveText('42');

  await pressButton('Templates, premium');
  await pressButton(/^Buy/);
  await expect(page).toHaveURL('/templates');
  await pressButton('Back');

  await pressButton('Tools');
  await expect(page).toHaveURL(/\/tools/);
  await pressButton('Back');

  await pressButton('Settings');
  await pressButton(/^Restore purchases/);
  await expect(page.getByTestId('toast')).toContainText('Premium restored');
  await pressButton('Back');

  await pressButton('History');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();

  expect(requests.map((request) => request.resourceType())).toEqual(
    expect.arrayContaining(['script', 'font']),
  );
  const foreignRequests = requests.filter((request) => !isOwnFileRequest(request, baseURL));
  expect([...foreignRequests.map((request) => request.url()), ...socketUrls]).toEqual([]);
});
