import { isFinished } from '@fudemichi/handwriting';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { EyeIcon, PlayIcon, Volume2Icon } from '../../../components/icons';
import { useSpeech } from '../../../hooks/useSpeech';
import { speechOf } from '../../../lib/itemWording';
import { isFromMemory, type Turn } from '../../../lib/turn';

interface Props {
  turn: Turn;
  isLast: boolean;
  onWatch(): void;
  onShowMe(): void;
  onGoOn(): void;
}

/** Next stands where Listen will, so that a second tap on it cannot land on "Show me". */
export function Tools({ turn, isLast, onWatch, onShowMe, onGoOn }: Props): ReactNode {
  const say = useSpeech();
  const { item, exampleWord } = turn.exercise;
  const listen = (
    <Button
      kind="plain"
      icon={Volume2Icon}
      label="Listen"
      onPress={() => say(speechOf(exampleWord ?? item))}
    />
  );

  if (isFinished(turn.writing)) {
    return (
      <ButtonRow>
        {listen}
        <Button label={isLast ? 'Finish' : 'Next'} onPress={onGoOn} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {isFromMemory(turn) ? (
        <Button kind="plain" icon={EyeIcon} label="Show me" onPress={onShowMe} />
      ) : (
        <Button kind="plain" icon={PlayIcon} label="Watch" onPress={onWatch} />
      )}
      {listen}
    </ButtonRow>
  );
}
