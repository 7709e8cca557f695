import { BACKUP_ERROR_MESSAGES, parseBackup } from '@/lib/backup/parse-backup';
import { createBackupText, launchWithSessions } from '../support/stored-content';

let text;

beforeAll(async () => {
  text = await createBackupText(await launchWithSessions(3));
});

function editBackup(edit) {
  const backup = JSON.parse(text);
  edit(backup);
  return JSON.stringify(backup);
}

const escapeCharacter = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

test.each([
  ['a byte order mark', () => `\uFEFF${text}`],
  ['CRLF and tabs', () => JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n')],
  ['four spaces and a final newline', () => `${JSON.stringify(JSON.parse(text), null, 4)}\n`],
  ['escaped characters', () => text.replace(/[^ -~]/g, escapeCharacter)],
  ['reordered fields', () => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()))],
])('a file saved with %s yields the same backup', (_, getVariant) => {
  expect(parseBackup(getVariant())).toEqual({ ok: true, value: JSON.parse(text) });
});

test('a file truncated at any offset after its format field is reported as incomplete', () => {
  const errors = new Set();
  for (let length = 26; length < text.length; length += 1)
    errors.add(parseBackup(text.slice(0, length)).error);
  expect([...errors]).toEqual([BACKUP_ERROR_MESSAGES.truncated]);
});

test('an empty file is reported as empty', () => {
  expect(parseBackup('\uFEFF\n').error).toBe(BACKUP_ERROR_MESSAGES.empty);
});

test.each(['Date,Result\n2027-01-08,42', '{"version":1,"data":{}}', '[]', 'null', '%PDF-1.7\n\0'])(
  'the file %j is reported as foreign',
  (foreignText) => {
    expect(parseBackup(foreignText).error).toBe(BACKUP_ERROR_MESSAGES.foreign);
  },
);

test('a newer format version is reported whatever its other fields', () => {
  expect(parseBackup('{"format":"sumdeck-backup","version":2}').error).toBe(
    BACKUP_ERROR_MESSAGES.newerVersion,
  );
});

test.each([
  ['history entry 2 of session 1', ({ sessions }) => (sessions[0].history[1].result = 'NaN')],
  ['history entry 1 of session 1', ({ sessions }) => (sessions[0].history[0].expression = '1+'.repeat(1e7))],
  ['the history of session 2', ({ sessions }) => sessions[1].history.push(sessions[1].history[0])],
  ['session 2', ({ sessions }) => (sessions[1].id = 'other:key')],
  ['its list of sessions', ({ sessions }) => sessions.push(sessions[0])],
  ['its list of sessions', ({ sessions }) => sessions.shift()],
  ['its settings', ({ records }) => records.settings.keypadLayout.pop()],
  ['its templates', ({ records }) => delete records.templates],
  ['its file information', (backup) => delete backup.version],
])('an invalid value is located in %s', (location, edit) => {
  expect(parseBackup(editBackup(edit)).error).toBe(
    `This backup is damaged in ${location}. Try another backup.`,
  );
});
