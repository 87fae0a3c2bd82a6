/** The page around the preview: a device's frame, and the controls that a real device has. */
import { useState, type ReactNode } from 'react';
import { ControlPanel } from './ControlPanel';
import { mount } from './mount';
import './workbench.css';

const PHONE = [390, 844];
const TABLET = [820, 1180];

/** Below this width the window is itself the device. */
const WIDE_ENOUGH_FOR_A_FRAME = 1200;

function Workbench(): ReactNode {
  const [tablet, setTablet] = useState(false);
  const [turned, setTurned] = useState(false);
  const [short, long] = tablet ? TABLET : PHONE;

  const reinstall = (query: string): void => {
    localStorage.clear();
    location.assign(`/${query}`);
  };

  return (
    <>
      <aside>
        <h1>Fudemichi preview</h1>
        <fieldset>
          <legend>Frame</legend>
          <button onClick={() => setTablet(!tablet)}>{tablet ? 'Phone' : 'Tablet'}</button>
          <button onClick={() => setTurned(!turned)}>Rotate</button>
          <button onClick={() => location.assign('/app.html')}>None</button>
        </fieldset>
        <fieldset>
          <legend>Start again as</legend>
          <button onClick={() => reinstall('')}>A new learner</button>
          <button onClick={() => reinstall('?learner=sample')}>The sample learner</button>
        </fieldset>
        <ControlPanel />
      </aside>
      <iframe
        title="Fudemichi"
        src={appUrl}
        width={turned ? long : short}
        height={turned ? short : long}
      />
    </>
  );
}

const appUrl = `/app.html${location.search}`;

if (window.innerWidth < WIDE_ENOUGH_FOR_A_FRAME) {
  location.replace(appUrl);
} else {
  history.replaceState(null, '', '/');
  mount(<Workbench />);
}
