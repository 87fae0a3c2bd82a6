import { MAX_QUERY_LENGTH } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Footer } from '../../components/Footer';
import { Page } from '../../components/Page';
import { useEncounters } from '../../hooks/useEncounters';
import { useMarkExposed } from '../../hooks/useExposures';
import { encountersInWords } from '../../lib/exposureWording';
import type { ScreenProps } from '../../navigation/routes';
import { inFigures } from '../../lib/wording';
import { CandidateList } from './components/CandidateList';

const TOO_LONG = `That is over ${inFigures(MAX_QUERY_LENGTH)} characters. Paste a part at a time.`;

export function AddExposureScreen({ route, navigation }: ScreenProps<'AddExposure'>): ReactNode {
  const { text, setText, candidates, kept, choose } = useEncounters(route.params?.text ?? '');
  const markExposed = useMarkExposed();

  const add = (): void => {
    markExposed(kept);
    navigation.goBack();
  };

  return (
    <Page title="Add exposure">
      <CandidateList
        candidates={candidates}
        isBlank={text.trim() === ''}
        keptIds={new Set(kept.map(({ itemId }) => itemId))}
        onChoose={choose}
        header={
          <View className="pt-5">
            <Field
              multiline
              autoFocus={!route.params}
              label="What did you meet?"
              placeholder="A word, a sentence or a list"
              value={text}
              onChangeText={setText}
              error={candidates.data?.tooLong ? TOO_LONG : null}
            />
          </View>
        }
      />
      <Footer>
        <Button
          label={kept.length > 0 ? `Add ${encountersInWords(kept)}` : 'Add'}
          disabled={kept.length === 0 || candidates.isPlaceholderData}
          onPress={add}
        />
      </Footer>
    </Page>
  );
}
