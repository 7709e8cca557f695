import * as v from 'valibot';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { passphraseSchema } from '@/lib/tools/passphrase';
import { CHARACTER_SET_IDS, passwordSchema, SYMBOLS } from '@/lib/tools/password';

const optionsSchema = v.variant('mode', [
  v.object({ mode: v.literal('characters'), ...passwordSchema.entries }),
  v.object({ mode: v.literal('words'), ...passphraseSchema.entries }),
]);

export type PasswordOptions = v.InferOutput<typeof optionsSchema>;

export const PASSWORD_FORM = defineToolForm({
  toolId: 'password',
  schema: optionsSchema,
  getDefaults: () => ({
    mode: 'characters',
    length: '16',
    characterSetIds: [...CHARACTER_SET_IDS],
    symbols: SYMBOLS,
    excludesLookAlikes: false,
    wordCount: '8',
    separator: '-',
    isCapitalized: false,
  }),
});
