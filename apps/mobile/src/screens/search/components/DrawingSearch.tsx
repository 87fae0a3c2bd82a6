import type { Stroke } from '@fudemichi/handwriting';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, ButtonRow } from '../../../components/Button';
import { Glyph } from '../../../components/drawing/Glyph';
import { InkLine } from '../../../components/drawing/InkLine';
import { InkPad } from '../../../components/drawing/InkPad';
import { Layer } from '../../../components/drawing/Paper';
import { Footer } from '../../../components/Footer';
import { Tile } from '../../../components/items/Tile';
import { Text } from '../../../components/Text';
import { useColumn } from '../../../hooks/useColumn';
import { useDrawnCandidates } from '../../../hooks/useDrawnCandidates';
import { meaningOf } from '../../../lib/itemWording';

/** The most that the canvas takes of the screen's height. */
const CANVAS_SHARE = { upright: 0.42, landscape: 0.55 };

export function DrawingSearch({ onChoose }: { onChoose(literal: string): void }): ReactNode {
  const [ink, setInk] = useState<Stroke[]>([]);
  const candidates = useDrawnCandidates(ink);
  const column = useColumn();
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  const side = Math.min(column.width, height * CANVAS_SHARE[landscape ? 'landscape' : 'upright']);

  return (
    <>
      <View
        className={`flex-1 gap-3 pt-3 ${landscape ? 'flex-row' : ''}`}
        style={{ paddingHorizontal: column.margin }}
      >
        <ScrollView
          className="flex-1"
          contentContainerClassName="grow flex-row flex-wrap content-center justify-center gap-2"
        >
          {ink.length === 0 && (
            <Text tone="soft-ink" className="shrink text-center">
              Draw a character, in any stroke order. Matches appear here.
            </Text>
          )}
          {candidates.map((character, index) => (
            <View key={index} className="w-tile flex-row">
              <Tile
                name={character.literal}
                caption={meaningOf(character)}
                onPress={() => onChoose(character.literal)}
              >
                <Glyph shape={character} />
              </Tile>
            </View>
          ))}
        </ScrollView>
        <View className="items-center">
          <InkPad
            side={side}
            label="Drawing canvas"
            onStroke={stroke => setInk(drawn => [...drawn, stroke])}
          >
            <Layer>
              {ink.map((stroke, index) => (
                <InkLine key={index} stroke={stroke} />
              ))}
            </Layer>
          </InkPad>
        </View>
      </View>
      <Footer>
        <ButtonRow>
          <Button
            kind="plain"
            label="Undo"
            disabled={ink.length === 0}
            onPress={() => setInk(ink.slice(0, -1))}
          />
          <Button
            kind="plain"
            label="Erase"
            disabled={ink.length === 0}
            onPress={() => setInk([])}
          />
        </ButtonRow>
      </Footer>
    </>
  );
}
