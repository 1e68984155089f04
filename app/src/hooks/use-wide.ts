import { useWindowDimensions } from 'react-native';
import { width } from '@/constants/theme';

export function useWide(): boolean {
  return useWindowDimensions().width >= width.wide;
}
