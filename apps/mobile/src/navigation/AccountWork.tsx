import type { NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useToolSyncs } from '../hooks/useConnections';
import { useReturnToSignIn } from '../hooks/useSignIn';
import { useAutomaticSync } from '../hooks/useSync';

/** Neither a sync nor the sign-in screen may break in on a learner who is writing. */
function AccountWork({ isPractising }: { isPractising: boolean }): null {
  useAutomaticSync({ paused: isPractising });
  useToolSyncs({ paused: isPractising });
  useReturnToSignIn({ paused: isPractising });
  return null;
}

interface Layout {
  state: NavigationState;
  children: ReactNode;
}

/** The navigator's layout, which is where the screen in view is known. */
export function withAccountWork({ state, children }: Layout): ReactElement {
  return (
    <>
      {children}
      <AccountWork isPractising={state.routes[state.index].name === 'Practice'} />
    </>
  );
}
