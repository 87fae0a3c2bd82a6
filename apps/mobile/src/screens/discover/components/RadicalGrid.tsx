import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Glyph } from '../../../components/drawing/Glyph';
import { byStrokeCount, LongGrid } from '../../../components/items/LongGrid';
import { Tile } from '../../../components/items/Tile';
import { Loaded } from '../../../components/Loaded';
import { useRadicals } from '../../../hooks/dictionaryReads';

export function RadicalGrid(): ReactNode {
  const navigation = useNavigation();
  return (
    <Loaded query={useRadicals()}>
      {radicals => (
        <LongGrid
          cells={radicals}
          headingOf={byStrokeCount}
          renderTile={radical => (
            <Tile
              name={radical.literal}
              caption={radical.meaning}
              onPress={() => navigation.navigate('Radical', { id: radical.id })}
            >
              <Glyph shape={radical} />
            </Tile>
          )}
        />
      )}
    </Loaded>
  );
}
