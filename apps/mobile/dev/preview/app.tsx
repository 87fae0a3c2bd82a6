/** The app's entry in a browser. `?learner=sample` or `?learner=large` opens it with practice done. */
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import type { Services } from '../../src/device/services';
import { installLearner } from '../learners/install';
import { commonItemIds, largeLearner } from '../learners/largeLearner';
import { sampleLearner } from '../learners/sampleLearner';
import { memoryStorage } from '../standIns/memoryStorage';
import './app.css';
import { browserDevice } from './browserDevice';
import { mount } from './mount';

async function deviceOf(learner: string | null): Promise<Services> {
  const device = browserDevice();
  if (learner === 'sample') installLearner(device, sampleLearner(device.clock.now()));
  if (learner === 'large') {
    // A browser's own storage is too small for this one.
    device.storage = memoryStorage();
    const itemIds = await commonItemIds(await device.dictionaryFile.open());
    installLearner(device, largeLearner(itemIds, device.clock.now()));
  }
  return device;
}

// As on a phone, a tab that is out of view is not painted.
enableScreens();

const learner = new URLSearchParams(location.search).get('learner');
// A reload goes on from what is stored, as a relaunch does.
history.replaceState(null, '', location.pathname);
void deviceOf(learner).then(device => mount(<App services={device} />));
