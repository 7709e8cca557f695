import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/tokens';
import type { Template } from '@/lib/templates/template';
import { describeRounding } from './describe-rounding';
import { FormulaText } from './FormulaText';
import { openTemplateFill } from './template-routes';

type Props = { template: Template; onOpenMenu: (template: Template) => void };

export function TemplateCard({ template, onOpenMenu }: Props): ReactNode {
  const { name, formula, placeholders, decimalPlaces } = template;
  return (
    <Card isList style={styles.card}>
      <Touchable
        accessibilityLabel={`Fill in ${name}`}
        accessibilityHint={`Asks for ${placeholders.join(', ')}`}
        onPress={() => openTemplateFill(template)}
        onLongPress={() => onOpenMenu(template)}
        style={styles.content}
      >
        <IconTile name="documents-outline" />
        <View style={styles.text}>
          <AppText variant="strong">{name}</AppText>
          <FormulaText formula={formula} />
          {decimalPlaces !== null && (
            <AppText variant="caption" color="secondaryText">
              {describeRounding(decimalPlaces)}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        variant="plain"
        color="secondaryText"
        accessibilityLabel={`Options for ${name}`}
        onPress={() => onOpenMenu(template)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1, gap: 2 },
});
