import type { CreatePushGateway } from '@askyonder/server/notifications/pushGateway';
import { createSocketGateway } from '@askyonder/server/notifications/socketGateway';

/** Logs each send where a vendor would be called, then gives it to the app to display. */
export const fakePushGateway =
  (log: (line: string) => void): CreatePushGateway =>
  parts => {
    const display = createSocketGateway(parts);
    return {
      register: display.register,
      send(userId, payload) {
        // Quoted, so that a line break in someone's text cannot pass for a line of the log.
        log(`Push to ${userId.slice(0, 8)} (${payload.kind}): ${JSON.stringify(payload.title)}`);
        return display.send(userId, payload);
      },
    };
  };
