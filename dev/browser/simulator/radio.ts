import { conditions } from './thisPhone';

let link = new AbortController();

function followSwitch() {
  if (conditions.get().airplaneMode) link.abort(new TypeError('Network request failed'));
  else link = new AbortController();
}
followSwitch();
conditions.watch(['airplaneMode'], followSwitch);

/** Aborted for as long as the phone is in airplane mode. */
export const radioSignal = () => link.signal;

// The app opens its socket on the platform's own WebSocket, so that is where the radio cuts it.
window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (!this.url.includes('/socket.io/')) return;
    if (link.signal.aborted) this.close();
    else link.signal.addEventListener('abort', () => this.close());
  }

  override send(...data: Parameters<WebSocket['send']>) {
    if (this.readyState < WebSocket.CLOSING) super.send(...data);
  }
};
