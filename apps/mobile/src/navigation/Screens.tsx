import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { CodeScreen } from '../screens/account/CodeScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { ConnectionScreen } from '../screens/connections/ConnectionScreen';
import { ConnectionsScreen } from '../screens/connections/ConnectionsScreen';
import { CharacterScreen } from '../screens/dictionary/CharacterScreen';
import { PhraseScreen } from '../screens/dictionary/PhraseScreen';
import { WordScreen } from '../screens/dictionary/WordScreen';
import { ComponentsScreen } from '../screens/discover/ComponentsScreen';
import { RadicalScreen } from '../screens/discover/RadicalScreen';
import { AddExposureScreen } from '../screens/exposed/AddExposureScreen';
import { ExposureSourceScreen } from '../screens/exposed/ExposureSourceScreen';
import { ScreenCrashed } from '../screens/launch/ScreenCrashed';
import { FirstKanjiPathScreen } from '../screens/onboarding/FirstKanjiPathScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { KanaChartScreen } from '../screens/paths/KanaChartScreen';
import { PathScreen } from '../screens/paths/PathScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { SessionSetupScreen } from '../screens/practice/SessionSetupScreen';
import { SummaryScreen } from '../screens/practice/SummaryScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import { withAccountWork } from './AccountWork';
import type { Routes } from './routes';
import { Tabs } from './Tabs';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<Routes>();

function withWayBack({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenCrashed}>{children}</ErrorBoundary>;
}

export function Screens(): ReactNode {
  const { lifecycle } = useServices();
  const { onboarded } = useAppStore().getState();
  return (
    <NavigationContainer theme={useNavigationTheme()} onReady={() => lifecycle.hideSplash()}>
      <Stack.Navigator
        initialRouteName={onboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
        layout={withAccountWork}
        screenLayout={withWayBack}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="FirstKanjiPath" component={FirstKanjiPathScreen} />
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Path" component={PathScreen} />
        <Stack.Screen name="KanaChart" component={KanaChartScreen} />
        <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
        <Stack.Screen
          name="Practice"
          component={PracticeScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          // A stroke drawn from left to right must not swipe back.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Character" component={CharacterScreen} />
        <Stack.Screen name="Word" component={WordScreen} />
        <Stack.Screen name="Phrase" component={PhraseScreen} />
        <Stack.Screen name="Radical" component={RadicalScreen} />
        <Stack.Screen name="Components" component={ComponentsScreen} />
        <Stack.Screen name="ExposureSource" component={ExposureSourceScreen} />
        <Stack.Screen name="AddExposure" component={AddExposureScreen} />
        <Stack.Screen name="Connections" component={ConnectionsScreen} />
        <Stack.Screen name="Connection" component={ConnectionScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
