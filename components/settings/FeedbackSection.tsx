import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePlayHaptic, useSetting, useUpdateSettings } from '@/context/settings';

export function FeedbackSection(): ReactNode {
  const updateSettings = useUpdateSettings();
  const playHaptic = usePlayHaptic();
  const isMotionReduced = useReducedMotion();

  function setHaptics(haptics: boolean): void {
    updateSettings({ haptics });
    // Previews the feedback. It plays only if the setting is now on.
    playHaptic('key');
  }

  return (
    <Section title="Motion and touch">
      <Card isList>
        <SwitchRow
          icon="film-outline"
          title="Animations"
          subtitle={isMotionReduced ? 'Paused while your device reduces motion' : 'Slide, fade and wiggle'}
          value={useSetting('animations')}
          onChange={(animations) => updateSettings({ animations })}
        />
        <SwitchRow
          icon="pulse-outline"
          title="Haptics"
          subtitle="A light tap on each key"
          value={useSetting('haptics')}
          onChange={setHaptics}
        />
      </Card>
    </Section>
  );
}
