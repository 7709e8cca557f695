import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';

const STAGE_HEIGHT = 144;
const MIN_SIDE = 4;
const ICON_SIZE = 28;

type Props = { width: number; height: number; accessibilityLabel: string };

/** The largest rectangle of the given proportions that fits the card. */
export function RatioPreview({ width, height, accessibilityLabel }: Props): ReactNode {
  const styles = useStyles();
  const [stageWidth, setStageWidth] = useState(STAGE_HEIGHT);
  const scale = Math.min(stageWidth / width, STAGE_HEIGHT / height);
  const size = { width: Math.max(MIN_SIDE, width * scale), height: Math.max(MIN_SIDE, height * scale) };
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      onLayout={(event) => setStageWidth(event.nativeEvent.layout.width)}
      style={styles.stage}
    >
      <View testID="ratio-preview" style={[styles.frame, size]}>
        {Math.min(size.width, size.height) > ICON_SIZE + SPACE.md && (
          <Icon name="image-outline" size={ICON_SIZE} color="accent" />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  stage: { height: STAGE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
}));
