import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ChipGroup, type ChoiceOption } from '@/components/ui/ChipGroup';
import { SPACE } from '@/constants/tokens';
import { useSetting, useUpdateSettings } from '@/context/settings';
import type { Settings } from '@/lib/settings/settings';

type Props<Name extends keyof Settings> = {
  name: Name;
  title: string;
  options: ChoiceOption<Settings[Name]>[];
  /** The preview. It is neither interactive nor read by screen readers. */
  children: ReactNode;
};

/** Chips for the setting `name`, under a preview of its effect. */
export function PreviewChoice<Name extends keyof Settings>({
  name,
  title,
  options,
  children,
}: Props<Name>): ReactNode {
  const value = useSetting(name);
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.container}>
      <AppText variant="strong">{title}</AppText>
      <View aria-hidden style={styles.preview}>
        {children}
      </View>
      <ChipGroup
        accessibilityLabel={title}
        options={options}
        value={value}
        onChange={(nextValue) => updateSettings({ [name]: nextValue })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  preview: { pointerEvents: 'none' },
});
