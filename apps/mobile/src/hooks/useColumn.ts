import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../theme/tokens';

/** The column that content stands in: clear of a notch, and of readable width on a tablet. */
export function useColumn(): { margin: number; width: number } {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const margin = Math.max(space[4] + Math.max(left, right), (width - sizes.readable) / 2);
  return { margin, width: width - 2 * margin };
}

/** How many tiles fit side by side in that column. Large text makes them wider. */
export function useTilesAcross(tileWidth = sizes.tile): number {
  const { fontScale } = useWindowDimensions();
  const { width } = useColumn();
  return Math.floor((width + space[2]) / (tileWidth * Math.sqrt(fontScale) + space[2]));
}
