import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_FONT_SCALE, SPACE, TYPE_SCALE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import type { Fields } from '@/lib/tools/form/fields';
import { MAX_COURSE_NAME_LENGTH, type GradeScale } from '@/lib/tools/gpa';
import { NumberField } from '../../shared/NumberField';
import { GradeField } from './GradeField';

// Both widths grow with the system text size.
const MIN_SINGLE_LINE_WIDTH = 360;
const COLUMN_WIDTH = 72;

type Props = {
  index: number;
  fields: Fields<{ name: string; grade: string; credits: string }>;
  scale: GradeScale;
  onRemove: (index: number) => void;
};

export function CourseRow({ index, fields, scale, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const isStacked = Math.min(width, height) < MIN_SINGLE_LINE_WIDTH * textScale;
  const columnStyle = isStacked ? styles.flexible : { width: COLUMN_WIDTH * textScale };
  // On a single line, the first row's labels are the column headings.
  const isLabelHidden = !isStacked && index > 0;
  const labelHeight = TYPE_SCALE.label.lineHeight * textScale;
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
        containerStyle={columnStyle}
      />
      <View style={columnStyle}>
        <GradeField
          title={`${defaultName} grade`}
          isLabelHidden={isLabelHidden}
          field={fields.grade}
          scale={scale}
        />
      </View>
      <IconButton
        icon="close"
        variant="plain"
        color="secondaryText"
        accessibilityLabel={`Remove ${fields.name.value || defaultName}`}
        onPress={() => onRemove(index)}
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
  removeButton: { marginTop: 2, marginLeft: -6, marginRight: -SPACE.md },
}));
