import { isFinished, type Stroke } from '@fudemichi/handwriting';
import type { ReactNode } from 'react';
import { InkPad } from '../../../components/drawing/InkPad';
import { Layer } from '../../../components/drawing/Paper';
import { Replay } from '../../../components/drawing/Replay';
import type { Turn } from '../../../lib/turn';
import { Guide } from './Guide';
import { JudgedInk } from './JudgedInk';

interface Props {
  side: number;
  turn: Turn;
  replaying: boolean;
  onReplayEnd(): void;
  onStroke(stroke: Stroke): void;
}

export function Canvas({ side, turn, replaying, onReplayEnd, onStroke }: Props): ReactNode {
  return (
    <InkPad
      side={side}
      label="Writing canvas"
      disabled={isFinished(turn.writing)}
      onStroke={onStroke}
    >
      <Layer>
        <Guide turn={turn} />
      </Layer>
      {replaying ? (
        <Replay shape={turn.blank.character} onEnd={onReplayEnd} />
      ) : (
        <JudgedInk turn={turn} />
      )}
    </InkPad>
  );
}
