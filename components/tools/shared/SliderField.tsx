import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '@/constants/tokens';
import { usePalette } from '@/context/palette';
import { Decimal } from '@/lib/decimal';
import type { Field } from '@/lib/tools/form/fields';
import { useIsPageActive } from './carousel-context';
import { FieldFrame } from './FieldFrame';
import { PagingLock } from './PagingLock';
import { useFormatters } from './use-formatters';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  label: string;
  /** For a slider under a number field, which shows the label and the error. */
  isLabelHidden?: boolean;
  valueText?: string;
  field: Field;
  min: number;
  max: number;
  step?: number;
};

export function SliderField({
  label,
  isLabelHidden,
  valueText,
  field,
  min,
  max,
  step = 1,
}: Props): ReactNode {
  const palette = usePalette();
  const isPageActive = useIsPageActive();
  const { formatDecimal } = useFormatters();
  const value = Math.min(max, Math.max(min, Number(field.value) || min));

  function setPosition(position: number): void {
    field.onChange(new Decimal(position).toNearest(step).clamp(min, max).toString());
  }

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      valueText={valueText}
      error={isLabelHidden ? undefined : field.error}
    >
      <PagingLock>
        {/* The library's Slider does not forward onAccessibilityAction, so this view is the accessible control. */}
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityLabel={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={Math.round(value)}
          aria-valuetext={valueText ?? formatDecimal(value)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            setPosition(nativeEvent.actionName === 'increment' ? value + step : value - step)
          }
        >
          <View aria-hidden>
            <Slider
              value={value}
              minimumValue={min}
              maximumValue={max}
              step={step}
              tapToSeek
              onValueChange={setPosition}
              minimumTrackTintColor={palette.accent}
              maximumTrackTintColor={palette.inputBorder}
              thumbTintColor={palette.accent}
              style={isPageActive ? styles.slider : styles.offScreenSlider}
            />
          </View>
        </View>
      </PagingLock>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE },
  // Looks the same. The library's web slider reads its position only when its size changes.
  offScreenSlider: { height: MIN_TARGET_SIZE + 2, marginVertical: -1 },
});
