import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services';

export const haptics: Haptics = {
  play: feel => trigger(feel === 'right' ? 'impactLight' : 'notificationWarning'),
};
