import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useRecord } from '@/context/stores';
import { formatClock, TIMER_RECORD, type Timer } from '@/lib/timer/timer';
import { calculateEggTimer, eggTimerSchema } from '@/lib/tools/egg-timer';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { ChoiceField } from '../shared/ChoiceField';
import { FieldFrame } from '../shared/FieldFrame';
import { FieldRow } from '../shared/FieldRow';
import { NumberField } from '../shared/NumberField';
import { SegmentedField } from '../shared/SegmentedField';
import { ToolPage } from '../shared/ToolPage';
import { usePageLayout } from '../shared/use-page-layout';
import { useToolForm } from '../shared/use-tool-form';
import { DONENESS_TEXTS } from './doneness-text';
import { DonenessTiles } from './DonenessTiles';
import { TimerControls } from './TimerControls';
import { AlertStatusRow } from './TimerNotices';
import { CountdownRing, IdleRing } from './TimerRing';

const EGG_TIMER_FORM = defineToolForm({
  toolId: 'egg-timer',
  schema: eggTimerSchema,
  getDefaults: () => ({
    mode: 'egg',
    doneness: 'jammy',
    size: 'large',
    temperature: 'fridge',
    minutes: '5',
    seconds: '',
  }),
});

const MODE_OPTIONS = [
  { value: 'egg', label: 'Egg' },
  { value: 'custom', label: 'Custom time' },
] as const;

const SIZE_OPTIONS = [
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
  { value: 'extra-large', label: 'X-large', accessibilityLabel: 'Extra large' },
] as const;

const TEMPERATURE_OPTIONS = [
  { value: 'fridge', label: 'Fridge' },
  { value: 'room', label: 'Room' },
] as const;

function ActiveTimerCard({ timer }: { timer: Timer }): ReactNode {
  const texts = timer.doneness && DONENESS_TEXTS[timer.doneness];
  return (
    <Card isList>
      <ListRow
        icon={texts ? 'egg-outline' : 'timer-outline'}
        title={`${texts?.name ?? 'Custom time'} · ${formatClock(timer.durationMs / 1000)}`}
        subtitle={texts?.description}
      />
      {timer.status === 'running' && <AlertStatusRow />}
    </Card>
  );
}

export function EggTimerPage(): ReactNode {
  const { values, inputs, fields, error } = useToolForm(EGG_TIMER_FORM);
  const { timer } = useRecord(TIMER_RECORD).data;
  const { isSideBySide } = usePageLayout();
  const plan = inputs && calculateEggTimer(inputs);
  const ring = timer ? <CountdownRing timer={timer} /> : <IdleRing plan={plan} />;

  const eggFields = (
    <>
      <DonenessTiles egg={values} onChange={fields.doneness.onChange} />
      <Card>
        <ChoiceField label="Egg size" field={fields.size} options={SIZE_OPTIONS} />
        <ChoiceField label="Egg temperature" field={fields.temperature} options={TEMPERATURE_OPTIONS} />
        <AppText variant="caption" color="secondaryText">
          Lower the eggs into boiling water, then start.
        </AppText>
      </Card>
    </>
  );
  const customTimeFields = (
    <Card>
      <FieldFrame label="Custom time" isLabelHidden error={error}>
        <FieldRow>
          <NumberField label="Minutes" field={fields.minutes} placeholder="0" />
          <NumberField label="Seconds" field={fields.seconds} placeholder="0" />
        </FieldRow>
      </FieldFrame>
    </Card>
  );

  return (
    // In portrait the ring scrolls with the inputs: fixed in place, it would leave them no room on a small phone.
    <ToolPage
      result={isSideBySide ? ring : undefined}
      actions={<TimerControls timer={timer} plan={plan} />}
      isResettable={!timer}
    >
      {!isSideBySide && ring}
      {timer ? (
        <ActiveTimerCard timer={timer} />
      ) : (
        <>
          <SegmentedField label="Timer type" isLabelHidden field={fields.mode} options={MODE_OPTIONS} />
          {values.mode === 'egg' ? eggFields : customTimeFields}
        </>
      )}
    </ToolPage>
  );
}
