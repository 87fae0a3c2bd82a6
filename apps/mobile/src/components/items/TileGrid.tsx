import type { Character } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTilesAcross } from '../../hooks/useColumn';
import { inRowsOf } from '../../lib/lists';
import { CharacterTile } from './Tile';

interface RowProps {
  columns: number;
  /** A null, or a row that ends early, leaves a gap. */
  tiles: readonly ReactNode[];
}

export function TileRow({ columns, tiles }: RowProps): ReactNode {
  return (
    <View className="flex-row gap-2 pb-2">
      {Array.from({ length: columns }, (_, column) => (
        <View key={column} className="flex-1 flex-row">
          {tiles[column]}
        </View>
      ))}
    </View>
  );
}

/** A few rows of tiles, with as many columns as the screen has room for. */
export function TileGrid({ tiles }: Pick<RowProps, 'tiles'>): ReactNode {
  const columns = useTilesAcross();
  return inRowsOf(columns, tiles).map((row, index) => (
    <TileRow key={index} columns={columns} tiles={row} />
  ));
}

export function CharacterGrid({ characters }: { characters: readonly Character[] }): ReactNode {
  return (
    <TileGrid
      tiles={characters.map(character => (
        <CharacterTile character={character} />
      ))}
    />
  );
}
