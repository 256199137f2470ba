import { openConditions } from './conditionStore';

const query = new URLSearchParams(window.location.search);

export const phoneId = Number(query.get('phone') ?? 1);
export const launchLink = query.get('link');
export const conditions = openConditions(phoneId);
