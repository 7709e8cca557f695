// When one of these fails, run `npm run licenses`.
import { getLicenseText, LICENSED_WORKS } from '@/lib/licenses';
import lockfile from '@/package-lock.json';
import manifest from '@/package.json';

const ASSET_NAMES = ['Space Grotesk', 'Ionicons', 'EFF Short Wordlist'];

test('every runtime dependency is listed', () => {
  const listedNames = LICENSED_WORKS.map(({ name }) => name);
  expect(Object.keys(manifest.dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});

test('every listed package is installed under the listed license', () => {
  const installed = Object.entries(lockfile.packages).map(
    ([directory, { license }]) => `${directory.split('node_modules/').at(-1)}: ${license}`,
  );
  const listed = LICENSED_WORKS.filter(({ name }) => !ASSET_NAMES.includes(name)).map(
    ({ name, license }) => `${name}: ${license}`,
  );
  expect(listed.filter((entry) => !installed.includes(entry))).toEqual([]);
});

test.each([
  ['Space Grotesk', 'SIL OPEN FONT LICENSE Version 1.1'],
  ['Ionicons', 'Copyright (c) 2015-present Ionic'],
  ['EFF Short Wordlist', 'Electronic Frontier Foundation'],
])('%s has its license text', (name, expectedText) => {
  expect(getLicenseText(LICENSED_WORKS.find((work) => work.name === name))).toContain(expectedText);
});
