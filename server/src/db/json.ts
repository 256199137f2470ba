// SQL that builds the reply shapes of core's schemas. Arguments are table aliases or expressions.

export type Fields = Record<string, string>;

/** Quicker than json_build_object, and without its padding. */
export function jsonObject(fields: Fields) {
  const list = Object.entries(fields).map(([key, value]) => `${value} AS "${key}"`);
  return `(SELECT row_to_json(fields) FROM (SELECT ${list.join(', ')}) fields)`;
}

export const columns = (table: string, ...names: string[]): Fields =>
  Object.fromEntries(names.map(name => [name, `${table}.${name}`]));

export const isoTime = (time: string) =>
  `to_char(${time} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const times = (table: string, ...names: string[]): Fields =>
  Object.fromEntries(names.map(name => [name, isoTime(`${table}.${name}`)]));

export const authorFields = (user: string) => columns(user, 'id', 'display_name', 'level');

export const meJson = (user: string) =>
  jsonObject({
    ...authorFields(user),
    ...columns(user, 'language', 'reputation_points', 'tip_balance'),
    ...times(user, 'created_at'),
    rules_accepted: `${user}.rules_accepted_at IS NOT NULL`,
  });

export const placeFields = (place: string) =>
  columns(place, 'id', 'name', 'lat', 'lon', 'polygon', 'category', 'street');
