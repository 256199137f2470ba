import { SIGN_IN } from '@askyonder/core';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface TextMessage {
  id: number;
  /** The gateway address that the mail was sent to. */
  to: string;
  /** E.164 without the plus. */
  digits: string;
  subject: string;
  text: string;
  code: string | null;
  receivedAt: string;
}

const CODE = new RegExp(`(?<!\\d)\\d{${SIGN_IN.codeDigits}}(?!\\d)`);
const digitsOf = (text: string) => text.replace(/@.*|\D/g, '');

export const printText = ({ digits, text }: TextMessage) =>
  console.log(`Text to +${digits}: ${text}`);

interface InboxOptions {
  port?: number;
  onText?(text: TextMessage): void;
}

/** Stands in for the mail relay and its email-to-SMS gateway: real SMTP, on loopback. */
export async function startSmsInbox({ port = 0, onText }: InboxOptions = {}) {
  const messages: TextMessage[] = [];
  const handedOut = new Set<TextMessage>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  async function receive(raw: Buffer, recipients: string[]) {
    const { subject = '', text = '' } = await PostalMime.parse(raw);
    for (const to of recipients) {
      const message = {
        id: messages.length + 1,
        to,
        digits: digitsOf(to),
        subject,
        text: text.trim(),
        code: CODE.exec(`${text} ${subject}`)?.[0] ?? null,
        receivedAt: new Date().toISOString(),
      };
      messages.push(message);
      onText?.(message);
    }
    arrivals.emit('message');
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then(raw => receive(raw, recipients))
        .then(() => done(), done);
    },
  });
  // A sender that hangs up mid-message is reported here, and must not end the process.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const address = smtp.server.address() as AddressInfo;

  return {
    port: address.port,
    /** For `SMTP_URL`. */
    url: `smtp://127.0.0.1:${address.port}`,

    /** Oldest first. */
    messages: () => [...messages],

    /** The newest code sent to an international number. Each is handed out once. */
    async waitForCode(number: string, { timeoutMs = 10_000 } = {}) {
      const signal = AbortSignal.timeout(timeoutMs);
      for (;;) {
        const newest = messages.findLast(({ digits }) => digits === digitsOf(number));
        if (newest?.code && !handedOut.has(newest)) {
          handedOut.add(newest);
          return newest.code;
        }
        await once(arrivals, 'message', { signal }).catch(cause => {
          throw new Error(`No new code reached ${number}`, { cause });
        });
      }
    },

    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}

export type SmsInbox = Awaited<ReturnType<typeof startSmsInbox>>;
