import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { GUTTER, MAX_FIXED_FONT_SCALE, SPACE } from '@/constants/tokens';
import { useShareFile } from '@/context/files';
import { useLocale } from '@/context/locale';
import { useActiveSession } from '@/context/sessions';
import { useStores } from '@/context/stores';
import { createFileName } from '@/lib/export/csv';
import { createHistoryCsv } from '@/lib/export/history-csv';
import type { HistoryEntry } from '@/lib/history/history-entry';
import { formatNumber } from '@/lib/number-format/format-number';

type Props = {
  /** The entries that pass the search and the operator filter, or null when neither is in use. */
  matches: HistoryEntry[] | null;
  onClose: () => void;
};

/** The sheet's title and count, with the actions on the whole history. */
export function HistoryHeader({ matches, onClose }: Props): ReactNode {
  const historyActions = useStores().history;
  const { numberFormat } = useLocale();
  const shareFile = useShareFile();
  const history = useActiveSession((state) => state.history);
  const sessionName = useActiveSession((state) => state.session.name);
  const [dialog, setDialog] = useState<'menu' | 'clear' | null>(null);
  const unpinnedCount = history.filter(({ pinned }) => !pinned).length;

  function describeCount(count: number): string {
    return `${formatNumber(count, numberFormat)} ${count === 1 ? 'calculation' : 'calculations'}`;
  }

  function createExportAction(title: string, entries: HistoryEntry[], fileTitle: string): MenuAction {
    return {
      title,
      subtitle: describeCount(entries.length),
      icon: 'share-outline',
      disabled: entries.length === 0,
      onSelect: () =>
        void shareFile({
          name: createFileName(`${sessionName} ${fileTitle}`, 'csv'),
          type: 'csv',
          text: createHistoryCsv(entries, numberFormat),
        }),
    };
  }

  function openMenu(): void {
    Keyboard.dismiss();
    setDialog('menu');
  }

  const count = matches
    ? `${formatNumber(matches.length, numberFormat)} of ${formatNumber(history.length, numberFormat)}`
    : describeCount(history.length);
  useAnnouncement(matches && `${describeCount(matches.length)} found`);

  return (
    <View style={styles.header}>
      <FocusedHeading style={styles.titleBlock}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          History
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {history.length === 0 ? sessionName : `${count} in ${sessionName}`}
        </AppText>
      </FocusedHeading>
      {history.length > 0 && (
        <IconButton icon="ellipsis-horizontal" accessibilityLabel="History options" onPress={openMenu} />
      )}
      <IconButton icon="close" accessibilityLabel="Close history" onPress={onClose} />
      {dialog === 'menu' && (
        <ActionMenu
          title="History"
          message={sessionName}
          actions={[
            ...(matches ? [createExportAction('Export matches as CSV', matches, 'history matches')] : []),
            createExportAction('Export all as CSV', history, 'history'),
            {
              title: 'Clear history',
              subtitle: 'Keeps pinned calculations',
              icon: 'trash-outline',
              isDestructive: true,
              disabled: unpinnedCount === 0,
              onSelect: () => setDialog('clear'),
            },
          ]}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'clear' && (
        <ConfirmDialog
          title="Clear history?"
          message={`This deletes ${describeCount(unpinnedCount)} from ${sessionName}. Pinned calculations are kept.`}
          confirmLabel="Clear"
          isDestructive
          onConfirm={historyActions.clear}
          onClose={() => setDialog(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACE.md,
  },
  titleBlock: { flex: 1 },
});
