import type { LearnerRows } from '@fudemichi/study';
import type { Services } from '../../src/device/services';
import { saveChanges } from '../../src/store/learner';
import { onboardingFinished } from '../../src/store/onboarded';
import { openStore } from '../../src/store/store';

/** Leaves a device as it would be had this practice been done on it. */
export function installLearner(device: Services, rows: Partial<LearnerRows>): void {
  const store = openStore(device);
  store.dispatch(onboardingFinished());
  store.dispatch(saveChanges(rows));
}
