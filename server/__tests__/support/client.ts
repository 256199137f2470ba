import { errorReplySchema } from '@askyonder/core';
import { expect } from 'vitest';
import { ROUTES } from '../../src/routes';

const routeFor = (method: string, path: string) =>
  ROUTES.find(
    route =>
      route.method === method &&
      new RegExp(`^${route.path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`).test(path),
  );

/** Calls the API over HTTP, and checks that each JSON reply has exactly its declared shape. */
export function apiClient(baseUrl: () => string, token?: string) {
  const received: string[] = [];

  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const raw = typeof body === 'string' || body instanceof FormData || body instanceof Uint8Array;
    const response = await fetch(baseUrl() + path, {
      method: method.toUpperCase(),
      body: raw ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined &&
          !(body instanceof FormData) && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    received.push(bytes.toString());
    const isJson = response.headers.get('content-type')?.includes('json');
    const json = isJson ? JSON.parse(bytes.toString()) : undefined;
    const shape = response.ok ? routeFor(method, path)?.reply : isJson && errorReplySchema;
    if (shape) expect(json).toEqual(shape.parse(json));
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: json,
      /** The error's code, or else the status. */
      outcome: json?.error?.code ?? response.status,
    };
  }

  return {
    send,
    received,
    get: (path: string) => send('get', path),
    post: (path: string, body?: unknown) => send('post', path, body),
    put: (path: string, body?: unknown) => send('put', path, body),
    patch: (path: string, body?: unknown) => send('patch', path, body),
    delete: (path: string) => send('delete', path),
  };
}

export type ApiClient = ReturnType<typeof apiClient>;
export type Reply = Awaited<ReturnType<ApiClient['send']>>;

/** The body of a call that must succeed. */
export async function ok(call: Promise<Reply>) {
  const { status, body } = await call;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

export const outcome = async (call: Promise<Reply>) => (await call).outcome;

/** Makes the calls at the same moment, and counts each outcome. */
export async function atOnce(times: number, call: (index: number) => Promise<Reply>) {
  const counts: Record<string, number> = {};
  for (const reply of await Promise.all(Array.from({ length: times }, (_, index) => call(index)))) {
    counts[reply.outcome] = (counts[reply.outcome] ?? 0) + 1;
  }
  return counts;
}

/** The ids in a list, through all its pages. */
export async function listedIds(client: ApiClient, path: string) {
  const ids: string[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(client.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`));
    ids.push(...page.items.map(item => item.id));
    cursor = page.next_cursor;
  }
  return ids;
}
