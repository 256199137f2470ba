import { SECOND } from '@askyonder/core';
import { createTransport } from 'nodemailer';
import * as z from 'zod';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;

export function smtpOptions(smtpUrl: string) {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, '');
  const local = LOOPBACK.test(host);
  return {
    host,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !local,
    ignoreTLS: local,
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    connectionTimeout: 5 * SECOND,
    greetingTimeout: 5 * SECOND,
    socketTimeout: 10 * SECOND,
  };
}

const failureSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number(), message: z.string() })
  .partial()
  .catch({});

/** Once a relay has seen the mail, its words may quote the phone number or the code. */
function withoutQuotes(error: unknown) {
  const { code, command, responseCode, message } = failureSchema.parse(error);
  const beforeMail = code === 'EAUTH' || code === 'ETLS' || code === 'ESOCKET' || code === 'EDNS';
  const reason = beforeMail ? message : [code, command, responseCode].filter(Boolean).join(' ');
  return new Error(`The mail relay did not take the message: ${reason}`);
}

export function createSmtpMailer(settings: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport(smtpOptions(settings.smtpUrl));
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: settings.mailFrom }).catch((error: unknown) => {
        throw withoutQuotes(error);
      });
    },
  };
}
