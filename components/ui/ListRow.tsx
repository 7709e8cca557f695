import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export const MIN_ROW_HEIGHT = 56;

type Props = Omit<TouchableProps, 'accessibilityLabel' | 'children'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Replaces the chevron that a row with `onPress` shows. null shows nothing. */
  accessory?: ReactNode;
};

export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive,
  accessory,
  style,
  ...props
}: Props): ReactNode {
  const hasChevron = accessory === undefined && props.onPress !== undefined;
  const content = (
    <>
      {icon && <IconTile name={icon} isDestructive={isDestructive} />}
      <View style={styles.text}>
        <AppText variant="strong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="secondaryText" /> : accessory}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
});
