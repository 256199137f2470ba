// First, because Socket.IO keeps the WebSocket class that it finds when it loads.
import './simulator/radio';
import { App } from '@askyonder/mobile/src/App';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { browserDevice } from './device/browserDevice';
import './phone.css';
import { simulator } from './simulator/simulator';
import { SystemLayer } from './system/SystemLayer';

window.simulator = simulator;
// As on a phone, a tab that is not showing is then out of the keyboard's reach.
enableScreens();

createRoot(document.getElementById('app') as HTMLElement).render(
  <>
    <App device={browserDevice} />
    <SystemLayer />
  </>,
);
