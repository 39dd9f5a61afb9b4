import { View, type DimensionValue } from 'react-native';
import { corners } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

interface SkeletonProps {
  width: DimensionValue;
  height?: number;
}

/** A placeholder for text that is loading. */
export function Skeleton({ width, height = 16 }: SkeletonProps) {
  const { colors } = useAppTheme();
  return <View style={[corners.pill, { width, height, backgroundColor: colors.control }]} />;
}
