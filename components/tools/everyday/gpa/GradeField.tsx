import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FIXED_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { MINUS_SIGN } from '@/lib/number-format/number-format';
import type { Field } from '@/lib/tools/form/fields';
import { GRADE_POINTS, type GradeScale } from '@/lib/tools/gpa';
import { FieldFrame } from '../../shared/FieldFrame';
import { useFormatters } from '../../shared/use-formatters';

const UNGRADED_NAMES: Record<string, string> = { P: 'Pass', W: 'Withdrawn' };

type Props = {
  /** Names the field for screen readers and titles its dialog. */
  title: string;
  isLabelHidden: boolean;
  field: Field;
  scale: GradeScale;
};

function formatGrade(grade: string): string {
  return grade.replace('-', MINUS_SIGN);
}

/** A button that shows a grade and opens a grid of the scale's grades. */
export function GradeField({ title, isLabelHidden, field, scale }: Props): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isOnScale = field.value in GRADE_POINTS[scale];
  const color = isOnScale ? 'accent' : 'danger';
  return (
    <FieldFrame
      label="Grade"
      isLabelHidden={isLabelHidden}
      error={isOnScale ? undefined : 'Not on this scale.'}
    >
      <Touchable
        accessibilityLabel={`${title}: ${formatGrade(field.value)}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.button, !isOnScale && styles.invalidButton]}
      >
        <AppText variant="heading" color={color}>
          {formatGrade(field.value)}
        </AppText>
        <Icon name="chevron-down" size={16} color={color} />
      </Touchable>
      {isOpen && <GradeDialog title={title} field={field} scale={scale} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}

function GradeDialog({
  title,
  field,
  scale,
  onClose,
}: Omit<Props, 'isLabelHidden'> & { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { formatDecimal } = useFormatters();
  return (
    <Dialog
      title={title}
      placement="bottom"
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} style={dialogStyles.button} />}
    >
      <View role="radiogroup" accessibilityLabel="Grades" style={styles.grid}>
        {Object.entries(GRADE_POINTS[scale]).map(([grade, points]) => {
          const isSelected = grade === field.value;
          const caption = points === null ? UNGRADED_NAMES[grade] : formatDecimal(points, 1);
          return (
            <Touchable
              key={grade}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={`${formatGrade(grade)}, ${caption}`}
              onPress={() => {
                onClose();
                field.onChange(grade);
              }}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <AppText variant="heading" color={isSelected ? 'accent' : 'text'}>
                {formatGrade(grade)}
              </AppText>
              <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                {caption}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Dialog>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.input,
    backgroundColor: palette.accentTint,
  },
  invalidButton: { backgroundColor: palette.dangerTint },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selectedTile: { borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
