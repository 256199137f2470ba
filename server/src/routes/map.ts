import { mapQuerySchema, mapReplySchema } from '@askyonder/core';
import type { Queries } from '../db/queries';
import { route } from '../http/route';

export interface MapRouteParts {
  map: Pick<Queries['map'], 'view'>;
}

export const mapRoutes = [
  route({
    method: 'get',
    path: '/map',
    summary: 'Read the pins and clusters in a view',
    access: 'signed-in',
    query: mapQuerySchema,
    reply: mapReplySchema,
    handle: ({ caller, query }, { map }: MapRouteParts) => map.view(caller, query),
  }),
];
