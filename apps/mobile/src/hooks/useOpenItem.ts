import { itemKindOf, literalOf } from '@fudemichi/study';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from '../navigation/routes';

/** Opens an item's page. It is pushed, so that Back retraces a walk from kanji to word to kanji. */
export function useOpenItem(): (itemId: string) => void {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  return id => {
    const kind = itemKindOf(id);
    if (kind === 'char') navigation.push('Character', { literal: literalOf(id) });
    else navigation.push(kind === 'word' ? 'Word' : 'Phrase', { id });
  };
}
