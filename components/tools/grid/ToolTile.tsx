import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/tokens';
import { TOOL_CATALOG, type ToolId } from '@/constants/tool-catalog';

type Props = { toolId: ToolId; isFavorite: boolean; onOpen: () => void; onToggleFavorite: () => void };

export function ToolTile({ toolId, isFavorite, onOpen, onToggleFavorite }: Props): ReactNode {
  const { title, description, icon } = TOOL_CATALOG[toolId];
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={title}
        accessibilityHint={description}
        onPress={onOpen}
        style={styles.body}
      >
        <IconTile name={icon} />
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      </Touchable>
      <IconButton
        role="checkbox"
        aria-checked={isFavorite}
        accessibilityLabel={`Favorite: ${title}`}
        icon={isFavorite ? 'star' : 'star-outline'}
        variant="plain"
        color={isFavorite ? 'accent' : 'secondaryText'}
        onPress={onToggleFavorite}
        style={styles.favoriteButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  body: { flexGrow: 1, padding: SPACE.md },
  title: { marginTop: SPACE.sm },
  favoriteButton: { position: 'absolute', top: 2, right: 2 },
});
