import { useMemo } from 'react';
import type { Theme } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

/** `buildStyles` must be declared at module level, so that it runs once per theme. */
export function useStyleSheet<Styles>(buildStyles: (theme: Theme) => Styles): Styles {
  const theme = useAppTheme();
  return useMemo(() => buildStyles(theme), [buildStyles, theme]);
}
