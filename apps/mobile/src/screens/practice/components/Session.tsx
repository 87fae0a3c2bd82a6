import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { BarePage } from '../../../components/Page';
import { usePractice } from '../../../hooks/usePractice';
import type { Exercise } from '../../../lib/exercises';
import { isOver, justMistakenFor, type Turn } from '../../../lib/turn';
import type { SessionPlan } from '../../../store/practice';
import { Canvas } from './Canvas';
import { Comparison } from './Comparison';
import { LeaveSheet } from './LeaveSheet';
import { Panes } from './Panes';
import { Prompt } from './Prompt';
import { SessionBar } from './SessionBar';
import { Tools } from './Tools';
import { Verdict } from './Verdict';

interface Props {
  source: SessionPlan['source'];
  exercises: Exercise[];
}

export function Session({ source, exercises }: Props): ReactNode {
  const navigation = useNavigation();
  const { past, turn, total, draw, showStroke, goOn } = usePractice(source, exercises);
  // The replay belongs to one state of the turn, so any stroke ends it.
  const [watched, setWatched] = useState<Turn | null>(null);

  const answered = past.length + (isOver(turn) ? 1 : 0);
  const finished = answered === total;
  const lookAlike = justMistakenFor(turn);
  const showSummary = (): void =>
    navigation.dispatch(StackActions.replace('Summary', { turns: [...past, turn] }));

  return (
    <BarePage>
      <Panes
        bar={<SessionBar position={past.length + 1} answered={answered} total={total} />}
        prompt={<Prompt turn={turn} />}
        renderCanvas={side =>
          lookAlike ? (
            <Comparison side={side} asked={turn.blank.character} lookAlike={lookAlike} />
          ) : (
            <Canvas
              side={side}
              turn={turn}
              replaying={watched === turn}
              onReplayEnd={() => setWatched(null)}
              onStroke={draw}
            />
          )
        }
        verdict={<Verdict turn={turn} />}
        tools={
          <Tools
            turn={turn}
            isLast={finished}
            onWatch={() => setWatched(turn)}
            onShowMe={showStroke}
            onGoOn={finished ? showSummary : goOn}
          />
        }
      />
      <LeaveSheet asks={!finished} />
    </BarePage>
  );
}
