import type { Stroke } from '@fudemichi/handwriting';
import { useEffect, useRef, useState } from 'react';
import type { Exercise } from '../lib/exercises';
import {
  isCorrect,
  isOver,
  isSettled,
  kanjiInside,
  startTurn,
  toNextCharacter,
  withStroke,
  withStrokeShown,
  type Turn,
} from '../lib/turn';
import { selectProgressOf } from '../store/learner';
import {
  beginSession,
  recordKanji,
  recordResult,
  type OpenSession,
  type SessionPlan,
} from '../store/practice';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

interface Turns {
  past: Turn[];
  turn: Turn;
}

interface Practice extends Turns {
  total: number;
  draw(stroke: Stroke): void;
  showStroke(): void;
  /** To the next character or item. It does nothing before this one is written, so skips none. */
  goOn(): void;
}

export function usePractice(source: SessionPlan['source'], exercises: Exercise[]): Practice {
  const store = useAppStore();
  const { clock, haptics } = useServices();

  const turnFor = (exercise: Exercise): Turn =>
    startTurn(exercise, selectProgressOf(store.getState())(exercise.itemId), clock.now());

  const [shown, setShown] = useState<Turns>(() => ({ past: [], turn: turnFor(exercises[0]) }));
  // A quick writer's next stroke can arrive before React has rendered the last one.
  const latest = useRef(shown);
  const show = (change: Partial<Turns>): void => {
    latest.current = { ...latest.current, ...change };
    setShown(latest.current);
  };

  const session = useRef<OpenSession>(null);
  useEffect(() => {
    const itemIds = exercises.map(exercise => exercise.itemId);
    session.current ??= store.dispatch(beginSession({ source, itemIds }));
  }, [store, source, exercises]);

  const advanceTo = (turn: Turn): void => {
    const before = latest.current.turn;
    show({ turn });
    if (isSettled(turn) && !isSettled(before)) {
      const result = { item_id: turn.exercise.itemId, correct: isCorrect(turn), level: turn.level };
      session.current &&= store.dispatch(recordResult(session.current, result));
    }
    if (isOver(turn) && !isOver(before)) {
      session.current &&= store.dispatch(
        recordKanji(session.current, kanjiInside(turn), turn.level),
      );
    }
  };

  return {
    ...shown,
    total: exercises.length,
    draw(stroke) {
      const turn = withStroke(latest.current.turn, stroke);
      if (turn === latest.current.turn) return;
      advanceTo(turn);
      haptics.play(turn.writing.refusal ? 'wrong' : 'right');
    },
    showStroke: () => advanceTo(withStrokeShown(latest.current.turn)),
    goOn() {
      const { past, turn } = latest.current;
      const next = exercises[past.length + 1];
      show(
        isOver(turn) && next
          ? { past: [...past, turn], turn: turnFor(next) }
          : { turn: toNextCharacter(turn) },
      );
    },
  };
}
