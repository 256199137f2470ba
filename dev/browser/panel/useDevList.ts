import { useEffect, useState } from 'react';

/** Reads a list from the dev server, again every `refreshMs`. Null while it is not answering. */
export function useDevList<Item>(path: string, refreshMs?: number) {
  const [items, setItems] = useState<Item[] | null>([]);

  useEffect(() => {
    let wanted = true;
    let timer: number | undefined;
    async function load() {
      const loaded = await fetch(`/dev/${path}`)
        .then(reply => (reply.ok ? (reply.json() as Promise<Item[]>) : null))
        .catch(() => null);
      if (!wanted) return;
      setItems(loaded);
      if (refreshMs) timer = window.setTimeout(load, refreshMs);
    }
    void load();
    return () => {
      wanted = false;
      window.clearTimeout(timer);
    };
  }, [path, refreshMs]);

  return items;
}
