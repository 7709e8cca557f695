import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 560;
const MIN_TALL_HEIGHT = 740;

/** `isShort` means that a full-size result would leave too little room for the inputs below it. */
export function usePageLayout(): { isSideBySide: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height && width >= MIN_SIDE_BY_SIDE_WIDTH;
  return { isSideBySide, isShort: !isSideBySide && height < MIN_TALL_HEIGHT };
}
