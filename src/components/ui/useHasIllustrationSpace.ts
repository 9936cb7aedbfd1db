import { useWindowDimensions } from 'react-native';

const MIN_HEIGHT_DP = 700;

/** False when an illustration would push text or actions out of a short or large-text window. */
export function useHasIllustrationSpace(reservedHeightDp = 0): boolean {
  const { height, fontScale } = useWindowDimensions();
  return (height - reservedHeightDp) / Math.max(fontScale, 1) >= MIN_HEIGHT_DP;
}
