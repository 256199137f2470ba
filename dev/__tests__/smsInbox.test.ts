import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test } from 'vitest';
import { startSmsInbox } from '../server/smsInbox';

async function openInbox() {
  const inbox = await startSmsInbox();
  onTestFinished(inbox.close);
  const send = (digits, text) =>
    createTransport(inbox.url).sendMail({
      from: 'codes@example.org',
      to: `${digits}@sms2.example.org`,
      text,
    });
  return { inbox, send };
}

test('hands each number its own newest code, once', async () => {
  const { inbox, send } = await openInbox();
  const waiting = inbox.waitForCode('+598 99 000 001');
  await send('59899000002', '999999 is your code');
  await send('59899000001', 'コードは012345です');

  expect(await waiting).toBe('012345');
  expect(inbox.messages().map(({ text }) => text)).toEqual([
    '999999 is your code',
    'コードは012345です',
  ]);
  await expect(inbox.waitForCode('59899000001', { timeoutMs: 10 })).rejects.toThrow('No new code');
});

test('says so when its port is taken', async () => {
  const { inbox } = await openInbox();
  await expect(startSmsInbox({ port: inbox.port })).rejects.toThrow('EADDRINUSE');
});
