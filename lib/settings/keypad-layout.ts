import * as v from 'valibot';
import { OPTIONAL_KEY_IDS, REQUIRED_KEY_IDS, type KeyId, type OptionalKeyId } from '@/constants/keys';

export function isOptionalKey(keyId: KeyId): keyId is OptionalKeyId {
  return OPTIONAL_KEY_IDS.some((optionalKeyId) => optionalKeyId === keyId);
}

export const keypadLayoutSchema = v.pipe(
  v.array(v.picklist([...REQUIRED_KEY_IDS, ...OPTIONAL_KEY_IDS])),
  v.length(REQUIRED_KEY_IDS.length + 1),
  v.check(
    (layout) => REQUIRED_KEY_IDS.every((keyId) => layout.includes(keyId)) && layout.some(isOptionalKey),
  ),
);

export function swapKeys(layout: KeyId[], first: KeyId, second: KeyId): KeyId[] {
  return layout.map((keyId) => {
    if (keyId === first) return second;
    return keyId === second ? first : keyId;
  });
}

export function replaceOptionalKey(layout: KeyId[], optionalKeyId: OptionalKeyId): KeyId[] {
  return layout.map((keyId) => (isOptionalKey(keyId) ? optionalKeyId : keyId));
}
