/** What a debug build runs: the phone's own services, with a fake store and the local server. */
import type { ReactNode } from 'react';
import { AppRegistry, DevSettings, Platform } from 'react-native';
import { name } from '../app.json';
import '../global.css';
import { App } from '../src/App';
import { keepReminderOnLocalTime, phoneServices } from '../src/device/phone';
import type { Services } from '../src/device/services';
import { fakePurchases, STORE_OUTCOMES } from './standIns/fakePurchases';

/** The server of `npm run dev`. Android's emulator knows the computer as 10.0.2.2. */
const LOCAL_SERVER = Platform.OS === 'android' ? 'http://10.0.2.2:4000' : 'http://localhost:4000';

const purchases = fakePurchases();
for (const outcome of STORE_OUTCOMES) {
  DevSettings.addMenuItem(`Store answers “${outcome}”`, () => (purchases.outcome = outcome));
}
DevSettings.addMenuItem('Store approves the purchase', () => purchases.setOwned(true));
DevSettings.addMenuItem('Store refunds the purchase', () => purchases.setOwned(false));

const services: Services = {
  ...phoneServices,
  apiUrl: phoneServices.apiUrl ?? LOCAL_SERVER,
  purchases,
};

function DebugApp(): ReactNode {
  return <App services={services} />;
}

keepReminderOnLocalTime();
AppRegistry.registerComponent(name, () => DebugApp);
