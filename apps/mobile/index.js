import { AppRegistry } from 'react-native';
import { name } from './app.json';
import './global.css';
import { App } from './src/App';
import { keepReminderOnLocalTime, phoneServices } from './src/device/phone';

function PhoneApp() {
  return <App services={phoneServices} />;
}

keepReminderOnLocalTime();
AppRegistry.registerComponent(name, () => PhoneApp);
