import noop from 'lodash/noop';
import * as z from 'zod';
import type { KeyValueStore } from '../device/types';

/** One JSON value under one key, which the phone writes whole or not at all. */
export interface Document<Data> {
  key: string;
  version: number;
  schema: z.ZodType<Data>;
}

function parseDocument<Data>(
  text: string | null,
  { version, schema }: Document<Data>,
): Data | null {
  const envelope = z.object({ version: z.literal(version), data: schema });
  try {
    return text === null ? null : envelope.parse(JSON.parse(text)).data;
  } catch {
    return null;
  }
}

/** Null when it is missing, unreadable or of another version. */
export const readDocument = async <Data>(storage: KeyValueStore, document: Document<Data>) =>
  parseDocument(await storage.getItem(document.key).catch(() => null), document);

/**
 * For what cannot be fetched again, and so must never be written over unread. A failed read
 * rejects, and text that this version cannot parse is set aside for one that can.
 */
export async function readIrreplaceable<Data>(storage: KeyValueStore, document: Document<Data>) {
  const text = await storage.getItem(document.key);
  const data = parseDocument(text, document);
  if (text !== null && data === null) await storage.setItem(setAside(document).key, text);
  return data;
}

export const setAside = <Data>(document: Document<Data>) => ({
  ...document,
  key: `${document.key}:unread`,
});

/** Null removes the document. */
export const writeDocument = <Data>(
  storage: KeyValueStore,
  { key, version }: Document<Data>,
  data: Data | null,
) =>
  data === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify({ version, data }));

export type SaveDocument = <Data>(document: Document<Data>, data: Data | null) => Promise<void>;

/** Writes one document at a time, and skips versions that were replaced while they waited. */
export function createSaver(storage: KeyValueStore): SaveDocument {
  const newest = new Map<string, () => Promise<void>>();
  const waiting = new Map<string, Promise<void>>();
  let last = Promise.resolve();

  return (document, data) => {
    const { key } = document;
    newest.set(key, () => writeDocument(storage, document, data));
    let written = waiting.get(key);
    if (!written) {
      written = last.then(() => {
        waiting.delete(key);
        return newest.get(key)?.();
      });
      waiting.set(key, written);
      last = written.catch(noop);
    }
    return written;
  };
}
