import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '@/theme/theme';

/** True for content that has a footer below it; the footer then clears the bottom edge. */
export const HasFooterContext = createContext(false);

/** Reports whether the calling screen is shown as a tab rather than pushed on the stack. */
export function useIsTabScreen(): boolean {
  return useContext(TabBarLayoutContext) !== undefined;
}

/** Returns the bottom padding that keeps content clear of the tab bar or the home indicator. */
export function useBottomPadding(): number {
  const hasFooter = useContext(HasFooterContext);
  const tabBarHeight = useContext(TabBarLayoutContext)?.height;
  const insets = useSafeAreaInsets();
  return theme.spacing.m + (hasFooter ? 0 : (tabBarHeight ?? insets.bottom));
}
