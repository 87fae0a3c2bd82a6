import type { FuriganaPart } from '@fudemichi/japanese';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Furigana } from '../../../components/Furigana';
import { Text } from '../../../components/Text';
import type { Slot } from '../../../lib/slots';

const TONES = { filled: 'ink', current: 'accent', waiting: 'soft-ink' } as const;

function SlotView({ literal, state }: Slot): ReactNode {
  if (literal !== null)
    return (
      <Text type="japanese" tone={TONES[state]}>
        {literal}
      </Text>
    );
  const edge =
    state === 'current' ? 'border-accent bg-accent-tint' : 'border-dashed border-soft-ink';
  return <View className={`m-0.5 h-5 w-5 rounded-slot border ${edge}`} />;
}

export function SlotLine({ parts, slots }: { parts: FuriganaPart[]; slots: Slot[] }): ReactNode {
  return (
    <Furigana
      parts={parts}
      label={slots.map(({ literal }) => literal ?? '〇').join('')}
      renderRun={(run, offset) => (
        <View className="min-h-line flex-row items-center">
          {[...run].map((_, index) => (
            <SlotView key={index} {...slots[offset + index]} />
          ))}
        </View>
      )}
    />
  );
}
