import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  chosen: Value;
  onChoose(value: Value): void;
}

/** A few short options in a line, of which one is chosen. */
export function Chips<Value>({ label, options, chosen, onChoose }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
      {options.map(option => {
        const isChosen = option.value === chosen;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(option.value)}
            className={`min-h-target min-w-target grow items-center justify-center rounded-field border px-2 py-1 ${isChosen ? 'border-accent bg-accent-tint' : 'border-sunken bg-sunken'}`}
          >
            <Text type="action" tone={isChosen ? 'accent' : 'ink'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
