import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GUTTER,
  MAX_CONTENT_WIDTH,
  MAX_FIXED_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACE,
} from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigate-back';

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** One IconButton at the trailing edge. */
  action?: ReactNode;
  onBack?: () => void;
};

export function ScreenHeader({
  title,
  subtitle,
  action,
  onBack = navigateBack,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={() => onBack()} />
      <View style={styles.titleBlock}>
        <View style={styles.titleRow}>
          <View style={styles.dot} />
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.sm,
  },
  titleBlock: { flex: 1, alignItems: 'center' },
  titleRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.full, backgroundColor: palette.accent },
  action: { minWidth: MIN_TARGET_SIZE },
}));
