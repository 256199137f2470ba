import noop from 'lodash/noop';
import * as z from 'zod';
import type { KeyValueStore } from '../device/types';

/** One JSON value under one key, which the phone writes whole or not at all. */
export interface Document<Data> {
  key: string;
  version: number;
  schema: z.ZodType<Data>;
}

/** Null when it is missing, damaged or of another version. */
export async function readDocument<Data>(
  storage: KeyValueStore,
  { key, version, schema }: Document<Data>,
): Promise<Data | null> {
  const envelope = z.object({ version: z.literal(version), data: schema });
  try {
    const text = await storage.getItem(key);
    return text === null ? null : envelope.parse(JSON.parse(text)).data;
  } catch {
    return null;
  }
}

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
