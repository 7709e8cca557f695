import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { GUTTER, MAX_CONTENT_WIDTH, MAX_FIXED_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { useStorageStatus } from '@/context/stores';
import { getStorageProblem, STORAGE_PROBLEMS, type StorageProblem } from './storage-problems';
import { StorageProblemDialog } from './StorageProblemDialog';

// The badge lies in the gap between the header and the content.
const BADGE_TOP_OFFSET = 50;

/** Reports a storage problem on every screen until it ends. It overlays the header, so nothing moves. */
export function StorageBanner(): ReactNode {
  const problem = getStorageProblem(useStorageStatus());
  return problem && <ProblemBanner key={problem} problem={problem} />;
}

function ProblemBanner({ problem }: { problem: StorageProblem }): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [view, setView] = useState<'banner' | 'dialog' | 'badge'>('banner');
  const { title, hint, badge } = STORAGE_PROBLEMS[problem];
  useAnnouncement(title);

  if (view === 'dialog') return <StorageProblemDialog problem={problem} onClose={() => setView('badge')} />;
  // In landscape the keypad takes the trailing half of the screen.
  const bounds = { top, left, right: width > height ? width / 2 : right };
  return (
    <View role="alert" style={[styles.area, bounds]}>
      {view === 'badge' ? (
        <View style={[styles.surface, styles.badge]}>
          <Icon name="warning" size={12} color="danger" />
          <AppText variant="label" color="danger" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {badge}
          </AppText>
        </View>
      ) : (
        <View testID="storage-banner" style={[styles.surface, styles.banner]}>
          <Touchable
            accessibilityLabel={`${title}, ${hint}`}
            onPress={() => setView('dialog')}
            style={styles.summary}
          >
            <Icon name="warning" color="danger" />
            <View style={styles.text}>
              <AppText variant="control" color="danger" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                {title}
              </AppText>
              <AppText variant="caption" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                {hint}
              </AppText>
            </View>
          </Touchable>
          <IconButton
            icon="chevron-up"
            variant="plain"
            accessibilityLabel="Minimize warning"
            onPress={() => setView('badge')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  area: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: GUTTER - SPACE.xs,
    pointerEvents: 'box-none',
  },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.danger,
    backgroundColor: palette.dangerTint,
  },
  banner: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    marginTop: SPACE.xs,
    padding: 3,
    borderRadius: RADIUS.button,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingLeft: SPACE.md },
  text: { flex: 1 },
  badge: {
    gap: SPACE.xs,
    marginTop: BADGE_TOP_OFFSET,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.full,
    pointerEvents: 'none',
  },
}));
