import logo from '@askyonder/mobile/src/assets/logo.png?url';
import { useRef, useState } from 'react';
import type { ConditionStore } from '../simulator/conditionStore';
import { useObserved } from '../simulator/observable';
import { PanelSection } from './PanelSection';
import { PermissionFields } from './PermissionFields';
import { PositionCard } from './PositionCard';
import { LoginsCard, TextsCard } from './SignInCards';

interface PhoneAndPanelProps {
  phoneId: number;
  conditions: ConditionStore;
}

export function PhoneAndPanel({ phoneId, conditions }: PhoneAndPanelProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [panelOpen, setPanelOpen] = useState(false);
  const { airplaneMode } = useObserved(conditions);
  const phone = () => frame.current?.contentWindow;

  return (
    <main className="controls workbench" data-panel-open={panelOpen}>
      <link rel="icon" href={logo} />
      <iframe ref={frame} title="AskYonder" src={`/dev/phone.html?phone=${phoneId}`} />
      <aside>
        <header className="row">
          <img src={logo} alt="" />
          <div>
            <h1>Phone {phoneId}</h1>
            <small>Each tab is its own phone, so two tabs can be two people.</small>
          </div>
          <a href="/" target="_blank" rel="noopener">
            Open another phone
          </a>
        </header>
        <div className="cards">
          <LoginsCard />
          <TextsCard />
        </div>
        <div className="cards">
          <PositionCard
            conditions={conditions}
            mapCenter={() => phone()?.simulator?.mapCamera()?.center}
          />
          <PanelSection title="System">
            <label className="row">
              Airplane mode
              <input
                type="checkbox"
                role="switch"
                checked={airplaneMode}
                onChange={event => conditions.change({ airplaneMode: event.target.checked })}
              />
            </label>
            <PermissionFields conditions={conditions} />
            <button onClick={() => phone()?.location.reload()}>Restart the app</button>
          </PanelSection>
        </div>
      </aside>
      <button
        className="panel-toggle"
        aria-expanded={panelOpen}
        onClick={() => setPanelOpen(!panelOpen)}
      >
        {panelOpen ? 'Back to the app' : 'Test logins, codes and position'}
      </button>
    </main>
  );
}
