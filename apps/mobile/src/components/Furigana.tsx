import type { FuriganaPart } from '@fudemichi/japanese';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSetting } from '../hooks/useAppStore';
import { wrappableParts } from '../lib/wrappableParts';
import type { ColorRole, TypeStyle } from '../theme/tokens';
import { Text } from './Text';

interface Props {
  parts: readonly FuriganaPart[];
  type?: TypeStyle;
  tone?: ColorRole;
  /** Draws a run in place of plain text. `offset` counts the characters before it. */
  renderRun?(text: string, offset: number): ReactNode;
  /** What a screen reader says, when that must not be the text itself. */
  label?: string;
}

/** Japanese text with its readings above. The furigana setting is applied here and nowhere else. */
export function Furigana({ parts, type = 'japanese', tone, renderRun, label }: Props): ReactNode {
  const [readingsOn] = useSetting('furigana');
  const text = parts.map(part => part.text).join('');
  const plain = (run: string): ReactNode => (
    <Text japanese type={type} tone={tone}>
      {run}
    </Text>
  );

  const hasReadings = readingsOn && parts.some(part => part.reading);
  if (!hasReadings && !renderRun) return plain(text);

  return (
    <View
      accessible
      aria-label={label ?? text}
      accessibilityLanguage="ja"
      className="max-w-full flex-row flex-wrap items-end"
    >
      {wrappableParts(parts).map(({ text: run, reading, offset }, index) => {
        const drawn = (renderRun ?? plain)(run, offset);
        if (!readingsOn || !reading) return <Fragment key={index}>{drawn}</Fragment>;
        return (
          <View key={index} className="max-w-full items-center">
            <Text type={type === 'hero' ? 'body' : 'furigana'} tone="soft-ink">
              {reading}
            </Text>
            {drawn}
          </View>
        );
      })}
    </View>
  );
}
