import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumn } from '../hooks/useColumn';
import { space } from '../theme/tokens';

/** A page's main actions. They stay below its body, clear of the home bar. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const { margin } = useColumn();
  const { bottom } = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = aboveTabBar ? space[3] : Math.max(space[4], bottom + space[1]);
  return (
    <View className="gap-3 pt-3" style={{ paddingHorizontal: margin, paddingBottom }}>
      {children}
    </View>
  );
}
