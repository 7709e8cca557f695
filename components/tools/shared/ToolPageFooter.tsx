import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/tokens';
import { TOOL_CATALOG, TOOL_IDS, type ToolId } from '@/constants/tool-catalog';
import { useStores } from '@/context/stores';
import { defineToolRecord } from '@/lib/tools/tool-record';
import { useToolId } from './carousel-context';
import { useSelectTool } from './use-select-tool';

export function ToolPageFooter({ isResettable }: { isResettable: boolean }): ReactNode {
  const toolId = useToolId();
  const index = TOOL_IDS.indexOf(toolId);
  return (
    <>
      {isResettable && <ResetButton toolId={toolId} />}
      <View style={styles.links}>
        {index > 0 && <PageLink toolId={TOOL_IDS[index - 1]} />}
        {index < TOOL_IDS.length - 1 && <PageLink toolId={TOOL_IDS[index + 1]} isNext />}
      </View>
    </>
  );
}

function ResetButton({ toolId }: { toolId: ToolId }): ReactNode {
  const record = useStores().records.get(defineToolRecord(toolId));
  const hasChanges = useStore(record, (state) => Object.keys(state.data.values).length > 0);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!hasChanges) return null;
  return (
    <>
      <Button
        label="Reset to defaults"
        icon="refresh-outline"
        variant="plain"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Reset to defaults?"
          message={`This replaces what you entered in ${TOOL_CATALOG[toolId].title}.`}
          confirmLabel="Reset"
          isDestructive
          onConfirm={() => record.update(() => ({ toolId, values: {}, updatedAt: Date.now() }))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function PageLink({ toolId, isNext = false }: { toolId: ToolId; isNext?: boolean }): ReactNode {
  const selectTool = useSelectTool();
  const { title } = TOOL_CATALOG[toolId];
  return (
    <Touchable
      accessibilityLabel={`${isNext ? 'Next' : 'Previous'} tool: ${title}`}
      onPress={() => selectTool(toolId)}
      style={[styles.link, isNext && styles.nextLink]}
    >
      <Icon name={isNext ? 'chevron-forward' : 'chevron-back'} size={16} color="secondaryText" />
      <AppText variant="control" color="secondaryText" style={[styles.title, isNext && styles.nextTitle]}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', gap: SPACE.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  nextLink: { flexDirection: 'row-reverse' },
  title: { flexShrink: 1 },
  nextTitle: { textAlign: 'right' },
});
