import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumn } from '../hooks/useColumn';
import { space } from '../theme/tokens';

function useScrollProps(): Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps'
> {
  const { margin } = useColumn();
  const { bottom } = useSafeAreaInsets();
  return {
    contentContainerStyle: { paddingHorizontal: margin, paddingBottom: bottom + space[6] },
    keyboardShouldPersistTaps: 'handled',
  };
}

const FILL = { flexGrow: 1 };

/** The body of a page. */
export function Scroll({ children }: PropsWithChildren): ReactNode {
  const { contentContainerStyle, ...props } = useScrollProps();
  return (
    <ScrollView contentContainerStyle={[contentContainerStyle, FILL]} {...props}>
      {children}
    </ScrollView>
  );
}

/** Rows that are put above the first one should come into view, not push the list down. */
const STAY_AT_TOP = { disabled: true };

/** The body of a page that may have thousands of rows. */
export function LongList<Row>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> },
): ReactNode {
  return (
    <FlashList maintainVisibleContentPosition={STAY_AT_TOP} {...useScrollProps()} {...props} />
  );
}
