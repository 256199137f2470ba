import type { Network } from '@askyonder/mobile/src/device/types';
import type { RawImage } from '@askyonder/mobile/src/device/viewTypes';

interface Request {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
  upload?: { fields: Record<string, string>; image: RawImage };
  signal?: AbortSignal | null;
}

/** With its method and path as `call`, such as `POST /posts`. */
type SeenRequest = Request & { call: string };
type Reply = Awaited<ReturnType<Network['upload']>>;

export type Exchange = (request: Request) => Promise<Reply>;

/** Stands between the app and its server: it may pass a request on, answer it itself, or throw. */
type Interference = (request: SeenRequest, passOn: () => Promise<Reply>) => Promise<Reply>;

const NO_INTERFERENCE: Interference = (_request, passOn) => passOn();

export function createPhoneNetwork(exchange: Exchange, imageAt: (uri: string) => RawImage) {
  const watchers = new Set<(connected: boolean) => void>();
  const requests: SeenRequest[] = [];
  let interfere = NO_INTERFERENCE;
  let isConnected = true;
  let running = 0;

  async function send(request: Request) {
    if (!isConnected) throw new Error('Network request failed');
    const seen = { ...request, call: `${request.method} ${new URL(request.url).pathname}` };
    requests.push(seen);
    return new Promise<Reply>((resolve, reject) => {
      request.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      interfere(seen, () => {
        running++;
        return exchange(request).finally(() => running--);
      }).then(resolve, reject);
    });
  }

  const network: Network = {
    async fetch(url, init) {
      const { status, body, retryAfter } = await send({ ...(init as Request), url: String(url) });
      const headers = new Map([['Retry-After', retryAfter]]);
      return { status, headers, text: async () => body } as unknown as Response;
    },
    async upload({ url, headers, fields, uri, onProgress }) {
      onProgress(0.5);
      return send({ url, method: 'POST', headers, upload: { fields, image: imageAt(uri) } });
    },
    watch(onChange) {
      watchers.add(onChange);
      onChange(isConnected);
      return () => void watchers.delete(onChange);
    },
  };

  const controls = {
    requests,
    isWaitingForServer: () => running > 0,
    interfere: (interference = NO_INTERFERENCE) => void (interfere = interference),
    setConnected(connected: boolean) {
      isConnected = connected;
      for (const onChange of [...watchers]) onChange(connected);
    },
  };
  return { network, controls };
}
