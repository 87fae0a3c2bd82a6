import type { Character } from '@fudemichi/dictionary';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { useOpenItem } from '../../hooks/useOpenItem';
import { meaningOf } from '../../lib/itemWording';
import { Glyph } from '../drawing/Glyph';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props extends PropsWithChildren {
  /** The character or characters that it shows. */
  name: string;
  caption?: string | null;
  /** Given only for a tile that is switched on and off. */
  chosen?: boolean;
  onPress(): void;
}

/** A cell in a grid of characters. */
export function Tile({ name, caption, chosen, onPress, children }: Props): ReactNode {
  return (
    <Tappable
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      aria-label={caption ? `${name}, ${caption}` : name}
      onPress={onPress}
      className={`min-h-row flex-1 items-center gap-1 rounded-button border px-0.5 py-2 ${chosen ? 'border-accent bg-accent-tint' : 'border-hairline bg-raised'}`}
    >
      {children}
      {caption ? (
        <Text
          type="small"
          tone="soft-ink"
          numberOfLines={caption.includes(' ') ? 2 : 1}
          className="max-w-full text-center"
        >
          {caption}
        </Text>
      ) : null}
    </Tappable>
  );
}

export const CharacterTile = memo(
  ({ character }: { character: Character }): ReactNode => {
    const open = useOpenItem();
    return (
      <Tile
        name={character.literal}
        caption={meaningOf(character)}
        onPress={() => open(character.id)}
      >
        <Glyph shape={character} size="tile" />
      </Tile>
    );
  },
  (before, after) => before.character.id === after.character.id,
);
