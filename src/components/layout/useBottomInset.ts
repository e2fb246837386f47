import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const HasFooterContext = createContext(false);

/** Returns the home bar's height, or 0 where a footer or the tab bar already covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const hasFooter = useContext(HasFooterContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasFooter || hasTabBar ? 0 : insets.bottom;
}
