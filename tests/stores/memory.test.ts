import { createSeededStorage } from '@/dev/fakes/memory-storage';
import { createSessionRecords } from '@/dev/sample-data/sessions';
import { launchStores } from '../support/launch-stores';

const getMemory = (app) => app.getActiveState().session.memory;
const getDisplayValue = (app) => app.getActiveState().session.calculator.displayValue;

function launchWithSession(fields) {
  return launchStores(createSeededStorage(createSessionRecords([{ name: 'Main', ...fields }])));
}

async function launchAndAccumulate(keys, operator = '+') {
  const app = await launchStores();
  app.typeKeys(keys);
  app.calculator.accumulateInSlot(operator);
  return app;
}

test('M+ completes the calculation, so the next digit starts a new number', async () => {
  const app = await launchAndAccumulate('12×3');
  app.typeKeys('5×2');
  app.calculator.accumulateInSlot('+');
  app.calculator.recallSlot();
  expect(getDisplayValue(app)).toBe('46');
});

test('M− subtracts from the slot', async () => {
  expect(getMemory(await launchAndAccumulate('7', '−'))[0]).toBe('-7');
});

test('M+ after a result does not repeat the last operation', async () => {
  expect(getMemory(await launchAndAccumulate('5+3='))[0]).toBe('8');
});

test('M+ does nothing on Error', async () => {
  expect(getMemory(await launchAndAccumulate('5÷0='))[0]).toBe('0');
});

test('M+ with its calculation is one undo step', async () => {
  const app = await launchAndAccumulate('12×3');
  app.getActiveStore().undo();
  expect([getMemory(app)[0], app.getActiveState().history]).toEqual(['0', []]);
});

test('a slot carries 34 digits across a relaunch', async () => {
  const app = await (await launchAndAccumulate('1÷3')).relaunch();
  app.calculator.recallSlot();
  expect(getDisplayValue(app)).toBe(`0.${'3'.repeat(34)}`);
});

test('a total above the largest number leaves the slot unchanged', async () => {
  const app = await launchWithSession({ memory: ['9e+998', '0', '0', '0', '0', '0'] });
  app.calculator.recallSlot();
  app.calculator.accumulateInSlot('+');
  expect(getMemory(app)[0]).toBe('9e+998');
});

describe('after a downgrade', () => {
  const fields = { memory: ['1', '2', '3', '4', '5', '6'], activeSlot: 4 };

  test('clearing all slots keeps the hidden ones', async () => {
    const app = await launchWithSession(fields);
    app.calculator.clearAllSlots();
    expect(getMemory(app)).toEqual(['0', '0', '0', '4', '5', '6']);
  });

  test('MR uses the first slot in place of a hidden one', async () => {
    const app = await launchWithSession(fields);
    app.calculator.recallSlot();
    expect(getDisplayValue(app)).toBe('1');
  });
});
