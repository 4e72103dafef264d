import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../config/tokens';

export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
