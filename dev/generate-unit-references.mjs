// Writes tests/fixtures/unit-references.json with GNU units: `node dev/generate-unit-references.mjs`.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const NAMES_URL = new URL('gnu-unit-names.json', import.meta.url);
const FIXTURE_URL = new URL('../tests/fixtures/unit-references.json', import.meta.url);

/** A value other than 1 tells a reciprocal or offset unit from a linear one. */
const SAMPLE_VALUE = '37.5';

function runUnits(...args) {
  // The locale decides whether an unqualified name such as `gallon` is the US or the UK unit.
  const env = { ...process.env, LC_ALL: 'C', UNITS_ENGLISH: 'US' };
  return execFileSync('units', args, { encoding: 'utf8', env }).trim();
}

/** `name` is a GNU units expression. `#` marks the position of the value in a nonlinear one. */
function convertSample(name, targetName) {
  const source = name.includes('#') ? name.replace('#', SAMPLE_VALUE) : `${SAMPLE_VALUE} (${name})`;
  return runUnits('--terse', '--digits', '15', source, targetName.replace('(#)', ''));
}

/** Expresses the sample value of each unit in the category's first unit. */
function createCategoryReference(namesByUnitId) {
  const entries = Object.entries(namesByUnitId);
  const [targetUnitId, targetName] = entries[0];
  const values = Object.fromEntries(entries.map(([id, name]) => [id, convertSample(name, targetName)]));
  return { targetUnitId, values };
}

const namesByCategory = JSON.parse(readFileSync(NAMES_URL, 'utf8'));
const fixture = {
  source: runUnits('--version').split('\n')[0],
  sampleValue: SAMPLE_VALUE,
  categories: Object.fromEntries(
    Object.entries(namesByCategory).map(([id, names]) => [id, createCategoryReference(names)]),
  ),
};
writeFileSync(FIXTURE_URL, `${JSON.stringify(fixture, null, 2)}\n`);
