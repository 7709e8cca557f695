// Writes constants/licenses.json from the dependencies and the source maps of the iOS and Android bundles.
// Usage: npm run licenses
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OUTPUT_PATH = 'constants/licenses.json';

// Fonts and data whose license is not the one of an npm package.
const ASSETS = [
  {
    name: 'Space Grotesk',
    license: 'OFL-1.1',
    textPath: 'node_modules/@expo-google-fonts/space-grotesk/LICENSE_FONT',
  },
  { name: 'Ionicons', license: 'MIT', textPath: 'dev/licenses/texts/ionicons.txt' },
  { name: 'EFF Short Wordlist', license: 'CC-BY-3.0-US', textPath: 'dev/licenses/texts/eff-wordlist.txt' },
];

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Joins the lines of each paragraph, so that the text wraps to the width of a phone. */
function readLicenseText(filePath) {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs
    .map((paragraph) =>
      paragraph
        .replace(/-{4,}|={4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .join('\n\n');
}

function listBundledPackageDirectories() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sumdeck-licenses-'));
  const exportOptions = ['--source-maps', '--no-bytecode', '--no-minify', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...exportOptions], { stdio: 'inherit' });
  const sourcePaths = readdirSync(outputDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readJson(path.join(outputDirectory, fileName)).sources);
  rmSync(outputDirectory, { recursive: true });
  return sourcePaths.flatMap((source) => source.match(/(?:node_modules\/(?:@[^/]+\/)?[^/]+\/)+/) ?? []);
}

function describePackage(directory) {
  const { name, license } = readJson(path.join(directory, 'package.json'));
  // A font package has two files: LICENSE and LICENSE_FONT.
  const fileNames = readdirSync(directory).filter((fileName) => /^licen[sc]e/i.test(fileName));
  const text =
    fileNames.length > 0
      ? fileNames.map((fileName) => readLicenseText(path.join(directory, fileName))).join('\n\n')
      : `This package declares the ${license} license (https://spdx.org/licenses/${license}) and includes no license file.`;
  return { name, license, text };
}

const directories = new Set([
  ...listBundledPackageDirectories(),
  ...Object.keys(readJson('package.json').dependencies).map((name) => `node_modules/${name}/`),
]);
const packagesByName = new Map([...directories].map(describePackage).map((work) => [work.name, work]));
const works = [
  ...ASSETS.map(({ textPath, ...asset }) => ({ ...asset, text: readLicenseText(textPath) })),
  ...[...packagesByName.keys()].sort().map((name) => packagesByName.get(name)),
];
// Most licenses differ only in their copyright line, so each distinct paragraph is stored once.
const paragraphs = [...new Set(works.flatMap(({ text }) => text.split('\n\n')))];
const output = {
  works: works.map(({ text, ...work }) => ({
    ...work,
    paragraphIndexes: text.split('\n\n').map((paragraph) => paragraphs.indexOf(paragraph)),
  })),
  paragraphs,
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(output, null, 2)}\n`);
