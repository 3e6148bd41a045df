import { useWindowDimensions } from 'react-native';
import { RAIL_WIDTH, WIDE_FROM } from '../theme';

/** `columnsOf(least)` is how many columns of at least that width fit, fewer when the person's text is larger. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const wide = width >= WIDE_FROM;
  const room = wide ? width - RAIL_WIDTH : width;
  return { wide, columnsOf: (least) => Math.max(1, Math.floor(room / (least * Math.max(1, fontScale)))) };
}
