import { SECOND } from '@askyonder/core';

/** Doubles from a second. The jitter keeps phones from all returning at once after an outage. */
export const backoffMs = (earlierFailures: number, longestMs: number) =>
  Math.min(SECOND * 2 ** earlierFailures, longestMs) * (1 - Math.random() / 4);
