import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { FONT_FAMILY } from '@/constants/tokens';
import { usePalette } from '@/context/palette';
import { getFittedFontSize } from '@/lib/text-metrics';
import { getTextColor, type TextColor } from './AppText';

const LINE_HEIGHT_RATIO = 1.2;

type Props = {
  text: string;
  maxFontSize: number;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** One bold line that shrinks to its container's width, so that no digit is cut off. Its height is constant. */
export function FittedNumber({
  text,
  maxFontSize,
  color = 'text',
  align = 'left',
  style,
  testID,
}: Props): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(Infinity);
  const viewRef = useRef<View>(null);
  const updateWidth = (nextWidth: number): void => setWidth(nextWidth || Infinity);
  // onLayout arrives after the first frame, which would show an ellipsis.
  useLayoutEffect(() => {
    viewRef.current?.measure((_x, _y, measuredWidth) => updateWidth(measuredWidth));
  }, []);
  const fontSize = getFittedFontSize(text, width, maxFontSize);
  return (
    <View
      ref={viewRef}
      onLayout={(event) => updateWidth(event.nativeEvent.layout.width)}
      style={[styles.container, { height: Math.ceil(maxFontSize * LINE_HEIGHT_RATIO) }, style]}
    >
      <Text
        testID={testID}
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.text,
          {
            fontSize,
            lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
            textAlign: align,
            color: getTextColor(palette, color),
          },
        ]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
  text: { fontFamily: FONT_FAMILY.bold, fontVariant: ['tabular-nums'] },
});
