import { literalOf } from '@fudemichi/study';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../components/drawing/Glyph';
import { IconButton } from '../../../components/IconButton';
import { PencilLineIcon } from '../../../components/icons';
import { Loaded } from '../../../components/Loaded';
import { LongList } from '../../../components/Scroll';
import { Section } from '../../../components/Section';
import { Tappable } from '../../../components/Tappable';
import { useCharacters, useSimilarGroups } from '../../../hooks/dictionaryReads';
import { useOpenItem } from '../../../hooks/useOpenItem';
import { usePractise } from '../../../hooks/useStartSession';
import { meaningOf } from '../../../lib/itemWording';
import { groupedBy } from '../../../lib/lists';

const HEADINGS = { kana: 'Kana that look alike', kanji: 'Kanji that look alike' };

function GroupRow({ itemIds }: { itemIds: string[] }): ReactNode {
  const open = useOpenItem();
  const practise = usePractise();
  const literals = itemIds.map(literalOf);
  const { data: characters = [] } = useCharacters(literals.join(''));
  return (
    <View className="min-h-row flex-row items-center border-b border-hairline py-2">
      <View className="flex-1 flex-row flex-wrap gap-1">
        {characters.map((character, index) => (
          <Tappable
            key={index}
            aria-label={`${character.literal}, ${meaningOf(character)}`}
            onPress={() => open(character.id)}
            className="p-0.5"
          >
            <Glyph shape={character} />
          </Tappable>
        ))}
      </View>
      <IconButton
        icon={PencilLineIcon}
        tone="accent"
        label={`Practise ${literals.join(' ')} together`}
        onPress={() => practise('similar', itemIds)}
      />
    </View>
  );
}

export function SimilarGroups(): ReactNode {
  return (
    <Loaded query={useSimilarGroups()}>
      {groups => (
        <LongList
          data={groupedBy(groups, group => HEADINGS[group.kind]).flat(2)}
          getItemType={line => typeof line}
          renderItem={({ item: line }) =>
            typeof line === 'string' ? (
              <Section title={line} />
            ) : (
              <GroupRow itemIds={line.itemIds} />
            )
          }
        />
      )}
    </Loaded>
  );
}
