import { useState, type ReactNode } from 'react';
import { PencilLineIcon } from '../../components/icons';
import { Loaded, Spinner } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { BarePage, Page } from '../../components/Page';
import { useExercises } from '../../hooks/dictionaryReads';
import { useAppStore } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectMetIn } from '../../store/exposures';
import { Session } from './components/Session';

export function PracticeScreen({ route, navigation }: ScreenProps<'Practice'>): ReactNode {
  const { source, itemIds } = route.params;
  const store = useAppStore();
  // Read once: a sync that ends during the session must not load it anew.
  const [metIn] = useState(() => selectMetIn(store.getState(), itemIds));
  const exercises = useExercises(itemIds, metIn);

  if (exercises.isPending)
    return (
      <BarePage>
        <Spinner />
      </BarePage>
    );
  if (exercises.data?.length) return <Session source={source} exercises={exercises.data} />;
  return (
    <Page title="Practice">
      <Loaded query={exercises}>
        {() => (
          <Notice
            icon={PencilLineIcon}
            title="Nothing here can be written"
            message="The dictionary has no stroke order for these characters. This did not use up a session."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </Loaded>
    </Page>
  );
}
