// Hermes has no `crypto`, so this must come before uuid.
import 'react-native-get-random-values';
import { Appearance, Dimensions } from 'react-native';
import { Config } from 'react-native-config';
import { v4 as newUuid } from 'uuid';
import type { Services } from '../services';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { dictionaryFile } from './dictionaryFile';
import { files } from './files';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { purchases } from './purchases';
import { reminder } from './reminder';
import { secureStore } from './secureStore';
import { speech } from './speech';
import { storage } from './storage';
import { TimePicker } from './TimePicker';
import { watch } from './watch';

export { keepReminderOnLocalTime } from './reminder';

/** Android's own line between phone and tablet. Every iPad is above it too. */
const TABLET_SHORT_SIDE = 600;

const { width, height } = Dimensions.get('screen');

export const phoneServices: Services = {
  apiUrl: Config.API_URL || null,
  deviceKind: Math.min(width, height) >= TABLET_SHORT_SIDE ? 'tablet' : 'phone',
  newUuid,
  applyTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  clock,
  lifecycle,
  storage,
  secureStore,
  dictionaryFile,
  reminder,
  TimePicker,
  purchases,
  speech,
  haptics,
  connectivity,
  files,
  watch,
};
