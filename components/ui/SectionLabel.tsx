import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { AppText } from './AppText';

export function SectionLabel({
  children,
  style,
}: {
  children: string;
  style?: StyleProp<TextStyle>;
}): ReactNode {
  return (
    <AppText role="heading" aria-level={2} variant="label" color="secondaryText" style={style}>
      {children}
    </AppText>
  );
}
