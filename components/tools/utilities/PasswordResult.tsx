import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { FIXED_COLORS } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useServices } from '@/context/services';
import { generatePassphrase } from '@/lib/tools/passphrase';
import {
  generatePassword,
  getStrengthIndex,
  PASSWORD_STRENGTHS,
  type GeneratedPassword,
} from '@/lib/tools/password';
import { ResultCard } from '../shared/ResultCard';
import type { PasswordOptions } from './password-form';
import { PasswordText } from './PasswordText';

/** The password exists only in this state. It is replaced when the options change, and never stored. */
function useGeneratedPassword(options: PasswordOptions | null): [GeneratedPassword | null, () => void] {
  const { fillRandomValues } = useServices().random;
  const optionsKey = JSON.stringify(options);

  function createState(): { optionsKey: string; password: GeneratedPassword | null } {
    const password =
      options?.mode === 'words'
        ? generatePassphrase(options, fillRandomValues)
        : options && generatePassword(options, fillRandomValues);
    return { optionsKey, password };
  }

  const [state, setState] = useState(createState);
  if (state.optionsKey !== optionsKey) setState(createState());
  return [state.password, () => setState(createState())];
}

export function PasswordResult({ options }: { options: PasswordOptions | null }): ReactNode {
  const [password, regenerate] = useGeneratedPassword(options);
  if (!password) return <ResultCard label="Your password" message="Choose a length below." />;
  const strengthIndex = getStrengthIndex(password.entropyBits);
  return (
    <ResultCard
      label={options?.mode === 'words' ? 'Your passphrase' : 'Your password'}
      copyText={password.text}
      message={`${PASSWORD_STRENGTHS[strengthIndex].label} · ${Math.floor(password.entropyBits)} bits of entropy`}
      action={
        <IconButton
          icon="refresh"
          variant="onGradient"
          accessibilityLabel="Generate another"
          onPress={regenerate}
        />
      }
    >
      <PasswordText segments={password.segments} />
      <View style={styles.strengthBar}>
        {PASSWORD_STRENGTHS.map(({ label }, index) => (
          <View key={label} style={[styles.segment, index <= strengthIndex && styles.filledSegment]} />
        ))}
      </View>
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  strengthBar: { flexDirection: 'row', gap: SPACE.xs, marginTop: SPACE.md, marginBottom: 6 },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: FIXED_COLORS.gradientBorder },
  filledSegment: { backgroundColor: FIXED_COLORS.onGradient },
});
