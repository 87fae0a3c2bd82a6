import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Lifecycle } from '../services';

export const lifecycle: Lifecycle = {
  hideSplash() {
    void BootSplash.hide({ fade: true });
  },

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
