import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useDeferredValue, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompassIcon, EyeIcon, HouseIcon, RouteIcon, type LucideIcon } from '../components/icons';
import { Pictogram } from '../components/Pictogram';
import { useHasLasted } from '../hooks/useHasLasted';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { ExposedScreen } from '../screens/exposed/ExposedScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PathsScreen } from '../screens/paths/PathsScreen';
import { useColors } from '../theme/colors';
import { fonts, sizes, typeScale } from '../theme/tokens';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const HOME_FIRST_MS = 1000;

function showing(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Pictogram icon={icon} size="large" tone={focused ? 'accent' : 'soft-ink'} />
    ),
  };
}

export function Tabs(): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  // Once Home is up, the other tabs are drawn in spare moments, so that each opens at once.
  const drawAll = useDeferredValue(useHasLasted(HOME_FIRST_MS));
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        lazy: !drawAll,
        tabBarInactiveTintColor: colors['soft-ink'],
        tabBarLabelStyle: { ...typeScale.small, fontFamily: fonts.semibold, fontWeight: undefined },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: sizes.row + bottom, elevation: 0 },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={showing(HouseIcon)} />
      <Tab.Screen name="Paths" component={PathsScreen} options={showing(RouteIcon)} />
      <Tab.Screen name="Exposed" component={ExposedScreen} options={showing(EyeIcon)} />
      <Tab.Screen name="Discover" component={DiscoverScreen} options={showing(CompassIcon)} />
    </Tab.Navigator>
  );
}
