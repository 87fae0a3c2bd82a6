import type { PhrasePage } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Furigana } from '../../components/Furigana';
import { WordChips } from '../../components/items/WordChips';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { Section } from '../../components/Section';
import { Tag, WrittenByAiTag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { usePhrasePage } from '../../hooks/dictionaryReads';
import type { ScreenProps } from '../../navigation/routes';
import { ItemActions } from './components/ItemActions';
import { ListenButton } from './components/ListenButton';
import { Strength } from './components/Strength';

function PhraseBody({ phrase, words }: PhrasePage): ReactNode {
  return (
    <>
      <Scroll>
        <View className="gap-2 pt-5">
          <Furigana parts={phrase.furigana} type="headline" />
          <Text type="prose">{phrase.translation}</Text>
          <View className="flex-row">
            {phrase.writtenByAi ? <WrittenByAiTag /> : <Tag label="From Tatoeba" />}
          </View>
          <Strength itemId={phrase.id}>
            <ListenButton item={phrase} />
          </Strength>
        </View>
        <Section title="Words in this phrase">
          <WordChips chips={words} />
        </Section>
      </Scroll>
      <ItemActions itemId={phrase.id} />
    </>
  );
}

export function PhraseScreen({ route }: ScreenProps<'Phrase'>): ReactNode {
  return (
    <Page title="Phrase">
      <Loaded query={usePhrasePage(route.params.id)}>{page => <PhraseBody {...page} />}</Loaded>
    </Page>
  );
}
