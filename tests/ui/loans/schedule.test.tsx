import { screen } from 'expo-router/testing-library';
import { GERMAN_SERVICES, openTool } from '../../support/loan-tools';
import { pressControl } from '../../support/press-control';

const path = '/tools/schedule';

async function exportLines(app) {
  await pressControl('Export as CSV');
  return app.services.files.sharedFiles[0].text.split('\r\n');
}

test('the link on a tool opens the schedule of its inputs', async () => {
  await openTool('auto-loan', { values: { price: '20000', annualRatePercent: '8' } });
  await pressControl(/^Payment schedule/);
  expect(
    screen.getByLabelText(
      'No. 1, Feb 2027: Payment $304.15, Principal $204.15, Interest $100.00, Balance $14,795.85',
    ),
  ).toBeOnTheScreen();
});

test('only the first rows of a long schedule are mounted', async () => {
  await openTool('mortgage', { path, values: { termYears: '50' } });
  expect(screen.getAllByText(/No\. \d+$/).length).toBeLessThan(50);
});

test('the export has every payment and ends at zero', async () => {
  const lines = await exportLines(await openTool('mortgage', { path }));
  expect(lines).toHaveLength(361);
  expect(lines.at(-1)).toBe('360,2057-01,2281.04,2268.75,12.29,0');
});

test('the yearly view exports one line per year, under its own name', async () => {
  const app = await openTool('mortgage', { path });
  await pressControl('Yearly', 'radio');
  expect(await exportLines(app)).toHaveLength(31);
  expect(app.services.files.sharedFiles[0].name).toBe('Mortgage-yearly-schedule.csv');
});

test('a German export has semicolons and decimal commas', async () => {
  const lines = await exportLines(await openTool('mortgage', { path, services: GERMAN_SERVICES }));
  expect(lines[1]).toBe('1;2027-02;2275,44;325,44;1950;359674,56');
});

test.each([
  ['credit-card-payoff', /^45,2030-10,190\.98,.*,0$/],
  ['compound-interest', /^20,2047-01,10000,30387\.39,40387\.39$/],
  ['retirement', /^65,2062-01,399958\.61,112487\.53,1065716\.55,1578162\.69$/],
])('the export of %s ends with its result', async (toolId, expected) => {
  const lines = await exportLines(await openTool(toolId, { path }));
  expect(lines.at(-1)).toMatch(expected);
});

test('a failed export is reported', async () => {
  await openTool('mortgage', {
    path,
    services: { files: { shareFile: () => Promise.reject(new Error('ENOSPC')) } },
  });
  await pressControl('Export as CSV');
  expect(screen.getByText(/Couldn’t share the file/)).toBeOnTheScreen();
});

test('invalid inputs lead back to the tool', async () => {
  await openTool('auto-loan', { path, values: { price: '' } });
  await pressControl('Edit the numbers');
  expect(screen.getByLabelText('Car price')).toBeOnTheScreen();
});

test('a tool without a schedule opens the carousel', async () => {
  const app = await openTool('tip', { path });
  expect(app.getPathname()).toBe('/tools');
});
