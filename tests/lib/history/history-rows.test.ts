import { createHistory } from '@/dev/sample-data/sessions';
import { formatDay, formatTime } from '@/lib/format-timestamp';
import { createHistoryRows } from '@/lib/history/history-rows';

const NOW = new Date(2027, 0, 10, 0, 5).getTime();
const getTimestamp = (day, hour = 12, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();

function describeRows(samples) {
  return createHistoryRows(createHistory(samples)).map((row) => {
    if (row.type === 'entry') return row.entry.expression;
    return row.type === 'day-heading' ? formatDay(row.timestamp, NOW) : 'Pinned';
  });
}

test('pinned entries come first, then the others newest first under their day', () => {
  const rows = describeRows([
    { expression: '1+1', createdAt: getTimestamp(8), pinned: true },
    { expression: '2+2', createdAt: getTimestamp(9, 0, 0) },
    { expression: '3+3', createdAt: getTimestamp(9, 23, 59) },
    { expression: '4+4', createdAt: getTimestamp(10, 0, 0) },
  ]);
  expect(rows).toEqual(['Pinned', '1+1', 'Today', '4+4', 'Yesterday', '3+3', '2+2']);
});

test('keys stay unique when the clock was set back', () => {
  const history = createHistory(
    [9, 8, 9].map((day) => ({ expression: '1+1', createdAt: getTimestamp(day) })),
  );
  expect(new Set(createHistoryRows(history).map(({ key }) => key)).size).toBe(6);
});

test('an earlier day shows its weekday, or its year when that differs', () => {
  expect(formatDay(getTimestamp(8), NOW)).toBe('Fri, Jan 8');
  expect(formatDay(getTimestamp(-1), NOW)).toBe('Dec 30, 2026');
});

test('a time follows the clock setting of the device', () => {
  expect(formatTime(getTimestamp(9, 21, 41), false)).toBe('9:41\u00A0PM');
  expect(formatTime(getTimestamp(9, 21, 41), true)).toBe('21:41');
});
