import type { Me, Photo, SignInReply } from '@askyonder/core';
import { COUNTRY_CODE, digitsOf } from '../demo/testLogins';
import type { SmsInbox } from './smsInbox';

/** Calls the HTTP API. A refusal rejects with its status and body in the message. */
export function apiClient(serverUrl: string, token?: string) {
  const caller =
    (method: string) =>
    async <Reply = unknown>(path: string, body?: object) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const reply = await fetch(serverUrl + path, {
        method,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(isJson && { 'Content-Type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      const text = await reply.text();
      if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status} ${text}`);
      return (text ? JSON.parse(text) : undefined) as Reply;
    };

  return {
    get: caller('GET'),
    post: caller('POST'),
    put: caller('PUT'),
    patch: caller('PATCH'),
    delete: caller('DELETE'),
    async uploadPhoto(jpeg: Uint8Array, { capturedLive = false } = {}) {
      const form = new FormData();
      form.set('captured_live', String(capturedLive));
      form.set('photo', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
      return (await caller('POST')<Photo>('/photos', form)).object_key;
    },
  };
}

export interface Login {
  name: string;
  /** A Uruguayan mobile number, without the calling code. */
  number: string;
}

/** Signs in as anyone does, with the code from a text message, and names a new account. */
export async function signIn(serverUrl: string, inbox: SmsInbox, { name, number }: Login) {
  const phone = { country_code: COUNTRY_CODE, number };
  const nobody = apiClient(serverUrl);
  await nobody.post('/auth/request-code', phone);
  const code = await inbox.waitForCode(digitsOf(number));
  const { token, user } = await nobody.post<SignInReply>('/auth/verify', { ...phone, code });

  const api = apiClient(serverUrl, token);
  const me = await api.patch<Me>('/me', {
    display_name: user.display_name ?? name,
    rules_accepted: true,
  });
  return { ...api, token, me };
}

export type Account = Awaited<ReturnType<typeof signIn>>;
