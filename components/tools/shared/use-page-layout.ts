import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 560;
const MIN_TALL_HEIGHT = 740;

export function usePageLayout(): { isSideBySide: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return {
    isSideBySide: width > height && width >= MIN_SIDE_BY_SIDE_WIDTH,
    isShort: height < MIN_TALL_HEIGHT,
  };
}
