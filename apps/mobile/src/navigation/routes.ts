import type { ExposureFilter, Tool } from '@fudemichi/study';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ExposureChoice } from '../hooks/useExposures';
import type { Turn } from '../lib/turn';
import type { SessionPlan } from '../store/practice';

export type TabRoutes = {
  Home: undefined;
  Paths: undefined;
  Exposed: undefined;
  Discover: undefined;
};

export type Routes = {
  Onboarding: undefined;
  FirstKanjiPath: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Path: { pathId: string };
  KanaChart: undefined;
  SessionSetup: { unitId?: string; exposed?: ExposureChoice } | undefined;
  Practice: SessionPlan;
  Summary: { turns: Turn[] };
  /** `then` is the session that the limit stopped. It begins after a purchase. */
  Upgrade: { then: SessionPlan } | undefined;
  Search: undefined;
  Character: { literal: string };
  Word: { id: string };
  Phrase: { id: string };
  Radical: { id: string };
  Components: { chosen: string[] };
  ExposureSource: { tool: Tool | null; filter: ExposureFilter };
  AddExposure: { text: string } | undefined;
  Connections: undefined;
  Connection: { tool: Tool };
  Settings: undefined;
  /** `refused` is set when the server ended the last sign-in. */
  SignIn: { refused: true } | undefined;
  SignInCode: { email: string };
  Credits: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
