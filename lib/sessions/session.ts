import * as v from 'valibot';
import { MAX_SESSION_NAME_LENGTH, PREMIUM_SLOT_COUNT } from '@/constants/limits';
import { calculatorStateSchema, INITIAL_CALCULATOR_STATE } from '@/lib/calculator/calculator-state';
import {
  createIntegerRangeSchema,
  decimalStringSchema,
  idSchema,
  timestampSchema,
} from '@/lib/storage/field-schemas';
import { defineObjectRecord, type RecordDefinition } from '@/lib/storage/record-definition';

export const DEFAULT_SESSION_NAME = 'Main';

export const memorySchema = v.pipe(v.array(decimalStringSchema), v.length(PREMIUM_SLOT_COUNT));

export const sessionSchema = v.object({
  id: idSchema,
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_SESSION_NAME_LENGTH)),
  createdAt: timestampSchema,
  calculator: calculatorStateSchema,
  memory: memorySchema,
  activeSlot: createIntegerRangeSchema(0, PREMIUM_SLOT_COUNT - 1),
  /** Identifies the state after the latest applied undo step. Writing it commits that step. */
  revision: idSchema,
});

export type Session = v.InferOutput<typeof sessionSchema>;

export function createSession(fields: Pick<Session, 'id' | 'name' | 'createdAt' | 'revision'>): Session {
  return {
    ...fields,
    calculator: INITIAL_CALCULATOR_STATE,
    memory: Array<string>(PREMIUM_SLOT_COUNT).fill('0'),
    activeSlot: 0,
  };
}

export function getSessionKey(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Returns the IDs of the sessions whose record is among `keys`. */
export function getStoredSessionIds(keys: readonly string[]): string[] {
  return keys.flatMap((key) => /^session:([\w-]+)$/.exec(key)?.[1] ?? []);
}

/** Whether `key` is one of the session's records or the copy of a corrupt one. */
export function isKeyOfSession(key: string, sessionId: string): boolean {
  return /^(?:corrupt:)?(?:session|history|undo|cleared):([\w-]+)/.exec(key)?.[1] === sessionId;
}

export function defineSessionRecord(defaults: Session): RecordDefinition<Session> {
  return defineObjectRecord(getSessionKey(defaults.id), sessionSchema, defaults);
}

const sessionListSchema = v.object({
  sessionIds: v.array(idSchema),
  activeId: v.nullable(idSchema),
  /** Sessions whose records are still being removed. */
  deletedIds: v.array(idSchema),
});

export type SessionList = v.InferOutput<typeof sessionListSchema>;

export const SESSION_LIST_RECORD = defineObjectRecord('sessions', sessionListSchema, {
  sessionIds: [],
  activeId: null,
  deletedIds: [],
});
