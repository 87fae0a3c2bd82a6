import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useHasLasted } from '../hooks/useHasLasted';
import { useColors } from '../theme/colors';
import { motion } from '../theme/tokens';
import { CircleAlertIcon, SearchIcon } from './icons';
import { Notice } from './Notice';

/** Most waits end within a frame or two, so the spinner appears only for one that lasts. */
export function Spinner(): ReactNode {
  const colors = useColors();
  const shown = useHasLasted(motion.calmMs);
  return (
    <View className="p-10">
      {shown && <ActivityIndicator aria-label="Loading" color={colors['soft-ink']} />}
    </View>
  );
}

interface Props<Data> {
  query: UseQueryResult<Data | null>;
  children(data: Data): ReactNode;
}

/** Shows what was read from the dictionary, or else how the read stands. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.isError) {
    return (
      <Notice
        icon={CircleAlertIcon}
        title="This could not be read"
        message="The dictionary did not answer. Your progress is safe."
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  if (query.data === undefined) return <Spinner />;
  if (query.data === null) {
    return (
      <Notice
        icon={SearchIcon}
        title="Not in this dictionary"
        message="Go back and try a search."
      />
    );
  }
  return children(query.data);
}
