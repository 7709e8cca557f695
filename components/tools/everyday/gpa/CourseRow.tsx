import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_FONT_SCALE, SPACE, TYPE_SCALE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { MINUS_SIGN } from '@/lib/number-format/number-format';
import type { Fields } from '@/lib/tools/form/fields';
import { GRADE_POINTS, MAX_COURSE_NAME_LENGTH, type GradeScale } from '@/lib/tools/gpa';
import { NumberField } from '../../shared/NumberField';
import type { PickerOption } from '../../shared/OptionPickerDialog';
import { PickerField } from '../../shared/PickerField';
import { useFormatters } from '../../shared/use-formatters';

const MIN_SINGLE_LINE_WIDTH = 360;
const UNGRADED_NAMES: Record<string, string | undefined> = { P: 'Pass', W: 'Withdrawn' };

type Props = {
  index: number;
  fields: Fields<{ name: string; grade: string; credits: string }>;
  scale: GradeScale;
  onRemove: () => void;
};

/** Lists the grades of `scale`, and `selectedGrade` if it is from another scale. */
function useGradeOptions(scale: GradeScale, selectedGrade: string): PickerOption<string>[] {
  const { formatDecimal } = useFormatters();
  function describeGrade(grade: string): string {
    const points = GRADE_POINTS[scale][grade];
    if (points === undefined) return 'Not on this scale';
    return points === null ? `${UNGRADED_NAMES[grade]}, not counted` : `${formatDecimal(points, 1)} points`;
  }
  return [...new Set([...Object.keys(GRADE_POINTS[scale]), selectedGrade])].map((grade) => ({
    value: grade,
    label: grade.replace('-', MINUS_SIGN),
    description: describeGrade(grade),
    synonyms: [grade],
  }));
}

export function CourseRow({ index, fields, scale, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const gradeOptions = useGradeOptions(scale, fields.grade.value);
  const isStacked = Math.min(width, height) / fontScale < MIN_SINGLE_LINE_WIDTH;
  // On a single line, the first row's labels are the column headings.
  const isLabelHidden = !isStacked && index > 0;
  const labelHeight = TYPE_SCALE.label.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const defaultName = `Course ${index + 1}`;
  return (
    <View style={[styles.row, isStacked && styles.stackedRow, isStacked && index > 0 && styles.separated]}>
      <TextField
        label="Course"
        isLabelHidden={isLabelHidden || isStacked}
        accessibilityLabel={`${defaultName} name`}
        placeholder={defaultName}
        value={fields.name.value}
        onChangeText={fields.name.onChange}
        maxLength={MAX_COURSE_NAME_LENGTH}
        returnKeyType="done"
        containerStyle={isStacked ? styles.stackedName : styles.flexible}
      />
      <NumberField
        label="Credits"
        isLabelHidden={isLabelHidden}
        accessibilityLabel={`${defaultName} credits`}
        field={fields.credits}
        trailing={null}
        containerStyle={isStacked ? styles.flexible : styles.credits}
      />
      <View style={isStacked ? styles.flexible : styles.grade}>
        <PickerField
          label="Grade"
          isLabelHidden={isLabelHidden}
          accessibilityLabel={`${defaultName} grade`}
          field={{
            ...fields.grade,
            error: fields.grade.value in GRADE_POINTS[scale] ? undefined : 'Not on this scale.',
          }}
          options={gradeOptions}
        />
      </View>
      <IconButton
        icon="close"
        variant="plain"
        color="secondaryText"
        accessibilityLabel={`Remove ${fields.name.value || defaultName}`}
        onPress={onRemove}
        style={[styles.removeButton, !isLabelHidden && { marginTop: labelHeight + SPACE.sm }]}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  stackedRow: { flexWrap: 'wrap', gap: SPACE.sm },
  separated: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: palette.border },
  flexible: { flex: 1 },
  stackedName: { width: '100%' },
  credits: { width: 70 },
  grade: { width: 72 },
  removeButton: { marginTop: 2, marginLeft: -6, marginRight: -SPACE.md },
}));
