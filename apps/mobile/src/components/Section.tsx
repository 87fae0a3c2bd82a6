import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  /** A tag or a note at the end of the heading. */
  aside?: ReactNode;
  action?: { label: string; onPress(): void };
}

/** A titled group. With no children it is a heading for the rows of a long list. */
export function Section({ title, aside, action, children }: Props): ReactNode {
  return (
    <View className="pt-2">
      <View className="min-h-target flex-row flex-wrap content-end items-end justify-between gap-x-3">
        <Text role="heading" type="label" tone="soft-ink" className="shrink pb-2 pt-4">
          {title}
        </Text>
        {aside ? <View className="pb-2">{aside}</View> : null}
        {action && (
          <Tappable
            aria-label={`${action.label}: ${title}`}
            onPress={() => action.onPress()}
            className="min-h-target min-w-target items-end justify-end pb-2"
          >
            <Text type="label" tone="accent">
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
      {children}
    </View>
  );
}
