export const SIGHTING_STATES = ['there', 'gone'] as const;
export type SightingState = (typeof SIGHTING_STATES)[number];

const WITNESSES_FOR_GONE = 2;

/** Takes the people who have said "Gone" since the PSA was last confirmed. */
export const isReportedGone = (witnessIds: string[], authorId: string) =>
  witnessIds.includes(authorId) || new Set(witnessIds).size >= WITNESSES_FOR_GONE;
