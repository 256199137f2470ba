// First, because Socket.IO keeps the WebSocket class that it finds when it loads.
import './simulator/radio';
import { App } from '@askyonder/mobile/src/App';
import { createRoot } from 'react-dom/client';
import { browserDevice } from './device/browserDevice';
import './phone.css';
import { simulator } from './simulator/simulator';
import { SystemLayer } from './system/SystemLayer';

window.simulator = simulator;

createRoot(document.getElementById('app') as HTMLElement).render(
  <>
    <App device={browserDevice} />
    <SystemLayer />
  </>,
);
