import { createRoot } from 'react-dom/client';
import { claimPhone } from './panel/claimPhone';
import { PhoneAndPanel } from './panel/PhoneAndPanel';
import { openConditions } from './simulator/conditionStore';
import './workbench.css';

const phoneId = await claimPhone();
document.title = `AskYonder · Phone ${phoneId}`;

createRoot(document.getElementById('workbench') as HTMLElement).render(
  <PhoneAndPanel phoneId={phoneId} conditions={openConditions(phoneId)} />,
);
