import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** `narrow` also holds on a wider phone with large text. */
export function useLayout(): { narrow: boolean; wide: boolean } {
  const { width, fontScale } = useWindowDimensions();
  return { narrow: width / fontScale < sizes.narrow, wide: width >= sizes.wide };
}
