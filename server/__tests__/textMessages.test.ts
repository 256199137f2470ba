import { DAY } from '@askyonder/core';
import { startSmsInbox } from '@askyonder/dev/server/smsInbox';
import { expect, onTestFinished, test } from 'vitest';
import { smtpOptions } from '../src/mailer';
import { outcome } from './support/client';
import { startTestServer } from './support/testServer';

async function serverWith(env = {}) {
  const app = await startTestServer({ env });
  onTestFinished(app.close);
  const request = (phone = {}, headers = {}) => {
    const body = { country_code: '44', number: app.newNumber(), ...phone };
    return outcome(app.nobody.send('post', '/auth/request-code', body, headers));
  };
  return {
    app,
    request,
    requestFrom: address => request({}, { 'x-forwarded-for': address }),
    logged: words => app.logs.filter(line => line.includes(words)),
  };
}

test("the mail follows the gateway's templates", async () => {
  const { app, request } = await serverWith({
    SMS_GATEWAY_ADDRESS: '0{national}@txt.example.org',
    SMS_SUBJECT: 'account=7 to={digits}',
    SMS_BODY: '{message}{newline}##',
  });
  await request({ number: '07400 123456' });
  expect(app.inbox.messages()).toMatchObject([
    {
      to: '07400123456@txt.example.org',
      subject: 'account=7 to=447400123456',
      text: expect.stringMatching(/^\d{6} is your AskYonder code.*\n##$/),
    },
  ]);
});

test('only the allowed calling codes are sent to', async () => {
  const { request } = await serverWith({ ALLOWED_CALLING_CODES: '598, +44' });
  expect(await request()).toBe(204);
  expect(await request({ country_code: '20', number: '1001234567' })).toBe('country_not_served');
  expect(await request({ number: '+20 1001234567' })).toBe('country_not_served');
});

test('the daily cap is announced in the log, then holds', async () => {
  const { app, request, logged } = await serverWith({ SMS_DAILY_CAP: '5' });
  await Promise.all([request(), request(), request()]);
  expect(logged('SMS_DAILY_CAP')).toHaveLength(0);
  await request();
  expect(logged('SMS_DAILY_CAP')).toHaveLength(1);
  expect([await request(), await request()]).toEqual([204, 'rate_limited']);
  app.clock.advance(DAY);
  expect(await request()).toBe(204);
});

test('behind a trusted proxy, each address or IPv6 network has its own limit', async () => {
  const { requestFrom, logged } = await serverWith({
    SMS_HOURLY_CAP_PER_ADDRESS: '1',
    TRUST_PROXY: '1',
  });
  expect(await requestFrom('192.0.2.1')).toBe(204);
  expect(await requestFrom('::ffff:192.0.2.1')).toBe('rate_limited');
  expect(await requestFrom('192.0.2.1:50000')).toBe('rate_limited');
  expect(await requestFrom('192.0.2.2')).toBe(204);
  expect(await requestFrom('2001:db8:0:1::1')).toBe(204);
  expect(await requestFrom('2001:db8:0:1::2')).toBe('rate_limited');
  expect(await requestFrom('2001:db8:0:2::1')).toBe(204);
  expect(logged('TRUST_PROXY')).toHaveLength(0);
});

test('an untrusted proxy is not believed, and the log says so once', async () => {
  const { requestFrom, logged } = await serverWith({ SMS_HOURLY_CAP_PER_ADDRESS: '1' });
  expect(await requestFrom('192.0.2.1')).toBe(204);
  expect(await requestFrom('192.0.2.2')).toBe('rate_limited');
  expect(logged('TRUST_PROXY')).toHaveLength(1);
});

test('while the relay is down, requests fail clearly and use up no sends', async () => {
  const { app, request, logged } = await serverWith();
  const phone = { number: '7400123456' };
  await app.inbox.close();
  for (let tries = 0; tries < 6; tries++) expect(await request(phone)).toBe('sms_unavailable');
  expect(logged('mail relay')).toHaveLength(6);
  expect(logged(phone.number)).toEqual([]);

  const inbox = await startSmsInbox({ port: app.inbox.port });
  onTestFinished(inbox.close);
  expect(await request(phone)).toBe(204);
});

test.each([
  ['smtp://localhost:2525', false],
  ['smtp://127.0.0.1', false],
  ['smtp://[::1]:25', false],
  ['smtp://mail.example.org:587?requireTLS=false&ignoreTLS=true', true],
  ['smtp://127.0.0.1.example.org', true],
])('%s requires TLS: %s', (url, required) => {
  expect(smtpOptions(url)).toMatchObject({ requireTLS: required, ignoreTLS: !required });
});
