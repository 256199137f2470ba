import type { BrowserContext } from '@playwright/test';

/** The browser reports every refusal and lost connection itself, however well the app handles it. */
const NETWORK_REPORT =
  /^Failed to load resource|^WebSocket connection to|AJAXError: Failed to fetch/;

export function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', webError =>
    errors.push(webError.error().stack || webError.error().message),
  );
  context.on('console', message => {
    if (message.type() === 'error' && !NETWORK_REPORT.test(message.text()))
      errors.push(message.text());
  });
}
