import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The areas in which the board fits at a scale of 1. Tablets can refuse a fixed orientation.
const LANDSCAPE = { width: 756, height: 350, maxPageSize: 3 };
const PORTRAIT = { width: 360, height: 640, maxPageSize: 2 };

/** Every size on the board is a multiple of `scale`, from a phone to a television. */
export function useBoardLayout() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const isLandscape = width > height;
  const base = isLandscape ? LANDSCAPE : PORTRAIT;
  return {
    isLandscape,
    maxPageSize: base.maxPageSize,
    scale: Math.min(width / base.width, height / base.height),
  };
}
