import type { SignInReply } from '@askyonder/core';
import { createLogger } from '@askyonder/server/logger';
import type { Mailer } from '@askyonder/server/mailer';
import { readSettings } from '@askyonder/server/settings';
import { apiClient } from '../server/apiClient';
import { devEnvironment, type Storage } from '../server/environment';
import { movableClock } from '../server/movableClock';

const COUNTRY_CODE = '44';
const FIRST_NUMBER = 7400_120_000;

/** What both test servers are built from, and the controls that a test has over either. */
export function createTestParts(storage: Storage) {
  const settings = readSettings({
    ...devEnvironment(storage, 'http://127.0.0.1'),
    SMTP_URL: 'smtp://unused.invalid',
    SMS_GATEWAY_ADDRESS: '{digits}@sms.askyonder.test',
    SMS_BODY: '{code}',
    DATABASE_POOL_SIZE: '5',
  });
  const clock = movableClock();
  const codes = new Map<string, string>();
  const mailer: Mailer = { send: async ({ to, text }) => void codes.set(to, text) };
  const codeSentTo = (number: string) => codes.get(`${COUNTRY_CODE}${number}@sms.askyonder.test`);
  let numbersUsed = 0;
  const newNumber = () => String(FIRST_NUMBER + numbersUsed++);

  function controls(url: string) {
    /** Has a code sent, and gives the body of the call that trades it for a token. */
    async function requestCode(number: string) {
      const phone = { country_code: COUNTRY_CODE, number };
      await apiClient(url).post('/auth/request-code', phone);
      return { ...phone, code: codeSentTo(number) };
    }

    async function signIn(display_name = 'Ana', number = newNumber()) {
      const request = await requestCode(number);
      const { token, user } = await apiClient(url).post<SignInReply>('/auth/verify', request);
      const api = apiClient(url, token);
      await api.patch('/me', { display_name, rules_accepted: true });
      return { ...api, id: user.id, token, number };
    }

    return { url, clock, nobody: apiClient(url), newNumber, codeSentTo, requestCode, signIn };
  }

  const logger = createLogger('error', process.stderr);
  return { parts: { settings, clock, mailer, logger }, controls };
}
