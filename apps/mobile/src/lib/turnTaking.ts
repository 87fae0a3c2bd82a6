/** Long work awaits this between its parts, so that taps and renders get their turn. */
export function letScreensRun(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export type TaskLine = (task: () => Promise<void>) => Promise<void>;

/** Runs a task that never rejects, one run at a time. Calls during a run share the next one. */
export function oneAtATime(): TaskLine {
  let lastRun = Promise.resolve();
  let isOneWaiting = false;
  return task => {
    if (isOneWaiting) return lastRun;
    isOneWaiting = true;
    lastRun = lastRun.then(() => {
      isOneWaiting = false;
      return task();
    });
    return lastRun;
  };
}
