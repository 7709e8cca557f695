import fc from 'fast-check';
import { MAX_HISTORY_ENTRY_COUNT, MAX_UNDO_STEP_COUNT } from '@/constants/limits';
import { parseKeySequence } from '@/dev/key-sequence';
import { pressKey } from '@/lib/calculator/calculator';
import { ERROR_VALUE } from '@/lib/calculator/calculator-state';
import { completeCalculation } from '@/lib/calculator/equals';
import { accumulateValue } from '@/lib/sessions/memory';
import { launchWithSessions, readSessions } from '../support/stored-content';

// The model keeps a full copy of the history in every step, and knows nothing of pages, revisions or storage.

function recordStep(session, changes) {
  const after = { history: session.history, ...changes };
  const before = Object.fromEntries(Object.keys(after).map((field) => [field, session[field]]));
  session.undoSteps = [...session.undoSteps, { before, after }].slice(-MAX_UNDO_STEP_COUNT);
  session.redoSteps = [];
  Object.assign(session, after);
}

function appendEntry(history, calculation) {
  if (!calculation) return history;
  const entries = [...history, { ...calculation, pinned: false, comment: null }];
  if (entries.length > MAX_HISTORY_ENTRY_COUNT)
    entries.splice(
      entries.findIndex(({ pinned }) => !pinned),
      1,
    );
  return entries;
}

function applyTransition(session, { state: calculator, calculation }) {
  if (calculation) recordStep(session, { calculator, history: appendEntry(session.history, calculation) });
  else session.calculator = calculator;
}

function replaceItem(items, index, item) {
  return items.map((current, currentIndex) => (currentIndex === index ? item : current));
}

/** Returns a command that edits one entry. A negative `offset` counts from the newest entry. */
function createEntryCommand(editEntry, editModel) {
  return (app, session, offset, text) => {
    const entry = app.getActiveState().history.at(offset);
    if (!entry) return;
    editEntry(app.history, entry.id, text);
    editModel(session, (offset + session.history.length) % session.history.length, text);
  };
}

/** Each command runs on the stores and on the model of the active session. */
const COMMANDS = {
  typeKeys(app, session, sequence) {
    app.typeKeys(sequence);
    for (const keyId of parseKeySequence(sequence))
      applyTransition(session, pressKey(session.calculator, keyId));
  },
  selectSlot(app, session, slotIndex) {
    app.calculator.selectSlot(slotIndex);
    session.activeSlot = slotIndex;
  },
  accumulate(app, session, operator) {
    app.calculator.accumulateInSlot(operator);
    const transition = completeCalculation(session.calculator);
    const { state: calculator, calculation, refusal } = transition;
    const isIgnored = refusal || [ERROR_VALUE, '0'].includes(calculator.displayValue);
    const value =
      !isIgnored && accumulateValue(session.memory[session.activeSlot], operator, calculator.displayValue);
    if (!value) return applyTransition(session, transition);
    const memory = replaceItem(session.memory, session.activeSlot, value);
    recordStep(session, { calculator, memory, history: appendEntry(session.history, calculation) });
  },
  clearSlot(app, session) {
    app.calculator.clearSlot();
    if (session.memory[session.activeSlot] === '0') return;
    recordStep(session, { memory: replaceItem(session.memory, session.activeSlot, '0') });
  },
  clearAllSlots(app, session) {
    app.calculator.clearAllSlots();
    if (session.memory.some((value) => value !== '0')) recordStep(session, { memory: Array(6).fill('0') });
  },
  togglePin: createEntryCommand(
    (history, entryId) => history.togglePin(entryId),
    (session, index) => {
      const entry = session.history[index];
      recordStep(session, {
        history: replaceItem(session.history, index, { ...entry, pinned: !entry.pinned }),
      });
    },
  ),
  setComment: createEntryCommand(
    (history, entryId, text) => history.setComment(entryId, text),
    (session, index, text) => {
      const entry = { ...session.history[index], comment: text || null };
      if (entry.comment === session.history[index].comment) return;
      recordStep(session, { history: replaceItem(session.history, index, entry) });
    },
  ),
  deleteEntry: createEntryCommand(
    (history, entryId) => history.deleteEntry(entryId),
    (session, index) =>
      recordStep(session, { history: session.history.filter((_, other) => other !== index) }),
  ),
  clearHistory(app, session) {
    app.history.clear();
    const history = session.history.filter(({ pinned }) => pinned);
    if (history.length < session.history.length) recordStep(session, { history });
  },
  undo(app, session, count) {
    for (let index = 0; index < count; index += 1) app.getActiveStore().undo();
    for (const step of session.undoSteps.splice(-count).reverse()) {
      if (step.after.calculator) step.after.calculator = session.calculator;
      Object.assign(session, step.before);
      session.redoSteps.unshift(step);
    }
  },
  redo(app, session, count) {
    for (let index = 0; index < count; index += 1) app.getActiveStore().redo();
    for (const step of session.redoSteps.splice(0, count)) {
      if (step.before.calculator) step.before.calculator = session.calculator;
      Object.assign(session, step.after);
      session.undoSteps.push(step);
    }
  },
};

const keySequence = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'0127.+−×÷%(=<C±'), minLength: 1, maxLength: 6 }),
  fc.constantFrom('12+3=', '1÷3=', '7×2', `5+1${'='.repeat(28)}`),
);
const entryOffset = fc.constantFrom(0, 1, 2, 49, 50, -1, -2);
const stepCount = fc.constantFrom(1, 1, 2, 3, 12, 60);
const createCommand = (weight, name, ...parameters) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...parameters),
});

const command = fc.oneof(
  createCommand(8, 'typeKeys', keySequence),
  createCommand(1, 'selectSlot', fc.nat(5)),
  createCommand(3, 'accumulate', fc.constantFrom('+', '−')),
  createCommand(1, 'clearSlot'),
  createCommand(1, 'clearAllSlots'),
  createCommand(2, 'togglePin', entryOffset),
  createCommand(2, 'setComment', entryOffset, fc.constantFrom('', 'Rent', '家賃 🧾')),
  createCommand(2, 'deleteEntry', entryOffset),
  createCommand(1, 'clearHistory'),
  createCommand(6, 'undo', stepCount),
  createCommand(4, 'redo', stepCount),
  createCommand(1, 'switchSession'),
  createCommand(3, 'relaunch'),
);

function describeSession({ calculator, memory, activeSlot }, { history, undoSteps, redoSteps }) {
  return {
    calculator,
    memory,
    activeSlot,
    history: history.map((entry) => [entry.expression, entry.result, entry.pinned, entry.comment]).join('\n'),
    stackSizes: [undoSteps.length, redoSteps.length],
  };
}

async function checkCommands(entryCount, commands) {
  let app = await launchWithSessions(entryCount);
  const model = (await readSessions(app)).map((session) => ({ ...session, undoSteps: [], redoSteps: [] }));
  let activeIndex = 0;
  for (const [name, ...parameters] of [...commands, ['relaunch'], ['undo', 60], ['redo', 60]]) {
    if (name === 'relaunch') {
      app = await app.relaunch();
    } else if (name === 'switchSession') {
      activeIndex = 1 - activeIndex;
      app.sessionList.select(app.sessionList.getState().sessions[activeIndex]);
      await app.getActiveStore().loadJournal();
    } else {
      COMMANDS[name](app, model[activeIndex], ...parameters);
    }
    const state = app.getActiveState();
    expect(describeSession(state.session, state)).toEqual(
      describeSession(model[activeIndex], model[activeIndex]),
    );
    expect(app.repository.status.getState().hasCorruptRecord).toBe(false);
  }
  await app.repository.close();
}

test.each([
  { entryCount: 48, numRuns: 60 },
  { entryCount: MAX_HISTORY_ENTRY_COUNT - 1, numRuns: 12 },
])(
  'the stores match a full-copy model, starting with $entryCount entries',
  async ({ entryCount, numRuns }) => {
    const commands = fc.array(command, { maxLength: 60, size: 'max' });
    await fc.assert(
      fc.asyncProperty(commands, (sequence) => checkCommands(entryCount, sequence)),
      { seed: 20270110, numRuns },
    );
  },
);

test('Redo restores what was being typed at the Undo, also after a relaunch', async () => {
  const app = await launchWithSessions(48);
  app.typeKeys('C5+3=1234×56');
  app.getActiveStore().undo();
  const relaunchedApp = await app.relaunch();
  relaunchedApp.getActiveStore().redo();
  expect(relaunchedApp.getActiveState().session.calculator.expression).toBe('1234×56');
});
