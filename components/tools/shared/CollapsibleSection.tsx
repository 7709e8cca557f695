import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/tokens';

type Props = {
  title: string;
  /** The fields inside. The section opens when one is invalid, so that its message is visible. */
  fields: { error?: string }[];
  children: ReactNode;
};

/** Holds the optional fields of a Card. */
export function CollapsibleSection({ title, fields, children }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && fields.some((field) => field.error !== undefined)) setIsExpanded(true);
  return (
    <>
      <Touchable
        accessibilityLabel={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="strong" color="accent" style={styles.title}>
          {title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="accent" />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginVertical: -6 },
  title: { flex: 1 },
});
