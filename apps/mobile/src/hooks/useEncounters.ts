import type { Encounter } from '@fudemichi/study';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { keptEncounters, type Candidates } from '../lib/encounters';
import { useCandidates } from './dictionaryReads';

interface Encounters {
  text: string;
  setText(text: string): void;
  candidates: UseQueryResult<Candidates>;
  kept: Encounter[];
  choose(itemId: string, keep: boolean): void;
}

/** What is found in the typed text, and what of it the learner keeps. */
export function useEncounters(firstText: string): Encounters {
  const [text, setText] = useState(firstText);
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  // What was ticked by hand stays when the learner goes on to another search.
  const [earlier, setEarlier] = useState<Encounter[]>([]);
  const candidates = useCandidates(text);

  const wasTicked = ({ itemId, wordId }: Encounter): boolean =>
    choices[itemId] ?? (wordId !== null && choices[wordId]);
  const present = candidates.data ? keptEncounters(candidates.data, choices) : [];
  const byItem = new Map([...earlier.filter(wasTicked), ...present].map(met => [met.itemId, met]));
  const kept = [...byItem.values()];

  return {
    text,
    setText(typed) {
      setEarlier(kept);
      setText(typed);
    },
    candidates,
    kept,
    choose: (itemId, keep) => setChoices({ ...choices, [itemId]: keep }),
  };
}
