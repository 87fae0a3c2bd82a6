import {
  exposureKey,
  manualExposure,
  stampAfter,
  toolSchema,
  type Encounter,
  type Exposure,
} from '@fudemichi/study';
import { saveChanges } from './learner';
import type { AppState, AppThunk } from './store';
import { rowAt } from './table';

const SOURCES = [null, ...toolSchema.options];

function exposuresOf(state: AppState, itemId: string): Exposure[] {
  return SOURCES.flatMap(
    tool => rowAt(state.learner.exposures, exposureKey({ tool, item_id: itemId })) ?? [],
  ).filter(exposure => !exposure.removed);
}

export function selectIsMarkedExposed(state: AppState, itemId: string): boolean {
  return exposuresOf(state, itemId).some(exposure => exposure.source === 'manual');
}

/** For each kanji that was met inside a word, the id of the word that it was last met in. */
export function selectMetIn(state: AppState, itemIds: readonly string[]): Record<string, string> {
  const oldestFirst = itemIds
    .flatMap(id => exposuresOf(state, id))
    .sort((a, b) => Date.parse(a.seen_at) - Date.parse(b.seen_at));
  return Object.fromEntries(
    oldestFirst.flatMap(({ item_id, word_id }) => (word_id ? [[item_id, word_id]] : [])),
  );
}

/** Stores these as the present state of their exposures. It is also how a change is undone. */
export function saveExposures(exposures: readonly Exposure[]): AppThunk {
  return (dispatch, getState, { services }) => {
    const stamped = exposures.map(exposure => ({
      ...exposure,
      updated_at: stampAfter(
        rowAt(getState().learner.exposures, exposureKey(exposure)),
        services.clock.now(),
      ),
    }));
    dispatch(saveChanges({ exposures: stamped }));
  };
}

/** Gives back the rows that would undo it. */
export function markExposed(encounters: readonly Encounter[]): AppThunk<Exposure[]> {
  return (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const changes = encounters.map(encounter => {
      const before = rowAt(
        getState().learner.exposures,
        exposureKey({ tool: null, item_id: encounter.itemId }),
      );
      const after = manualExposure(
        before?.id ?? services.newUuid(),
        { ...encounter, wordId: encounter.wordId ?? before?.word_id ?? null },
        now,
      );
      return { before: before ?? { ...after, removed: true }, after };
    });
    dispatch(saveExposures(changes.map(change => change.after)));
    return changes.map(change => change.before);
  };
}
