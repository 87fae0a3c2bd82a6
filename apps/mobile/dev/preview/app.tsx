/** The app's entry in a browser. `?learner=sample` or `?learner=large` opens it with practice done. */
import { App } from '../../src/App';
import '../../global.css';
import './app.css';
import { browserDevice } from './browserDevice';
import { mount } from './mount';

mount(<App services={browserDevice()} />);
