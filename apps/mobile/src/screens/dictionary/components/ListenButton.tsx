import type { Item } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Volume2Icon } from '../../../components/icons';
import { useSpeech } from '../../../hooks/useSpeech';
import { speechOf } from '../../../lib/itemWording';

export function ListenButton({ item }: { item: Item }): ReactNode {
  const say = useSpeech();
  return <IconButton icon={Volume2Icon} label="Listen" onPress={() => say(speechOf(item))} />;
}
