import { SECOND } from '@askyonder/core';
import { COUNTRY_CODE, digitsOf, TEST_LOGINS } from '../../demo/testLogins';
import type { TextMessage } from '../../server/smsInbox';
import { PanelSection } from './PanelSection';
import { CopyButton } from './CopyButton';
import { useDevList } from './useDevList';

const TEXTS_SHOWN = 3;
const logins = Object.values(TEST_LOGINS);

export const LoginsCard = () => (
  <PanelSection title="Test logins">
    <ul>
      {logins.map(({ name, number }) => (
        <li key={number} className="row">
          <strong>{name}</strong>
          <span className="number">
            <small>+{COUNTRY_CODE}</small> <span data-testid="panel-login-number">{number}</span>
          </span>
          <CopyButton text={number} />
        </li>
      ))}
    </ul>
    <small>Any other valid number starts a new account. Its code arrives here too.</small>
  </PanelSection>
);

function Text({ digits, text, code, receivedAt }: TextMessage) {
  const login = logins.find(({ number }) => digitsOf(number) === digits);
  return (
    <li className="row text">
      <div>
        <small>
          To {login?.name ?? `+${digits}`} · {new Date(receivedAt).toLocaleTimeString()}
        </small>
        <p dir="auto">{text}</p>
      </div>
      {code && <CopyButton text={code} />}
    </li>
  );
}

export function TextsCard() {
  const texts = useDevList<TextMessage>('texts', SECOND);
  return (
    <PanelSection title="Text messages">
      {texts === null && <small>The server is not answering. Is npm run dev still running?</small>}
      {texts?.length === 0 && (
        <small>None yet. Ask for a code in the app, and it shows here.</small>
      )}
      <ul aria-live="polite">
        {texts
          ?.slice(-TEXTS_SHOWN)
          .reverse()
          .map(text => (
            <Text key={text.id} {...text} />
          ))}
      </ul>
    </PanelSection>
  );
}
