import type { Pool } from 'pg';
import { mapQueries } from './map';
import { photoQueries } from './photos';
import { placeQueries } from './places';
import { ping } from './pool';
import { postQueries } from './posts';
import { codeQueries, sessionQueries } from './signIn';
import { userQueries } from './users';

export const createQueries = (pool: Pool) => ({
  codes: codeQueries(pool),
  map: mapQueries(pool),
  photos: photoQueries(pool),
  pingDatabase: () => ping(pool),
  places: placeQueries(pool),
  posts: postQueries(pool),
  sessions: sessionQueries(pool),
  users: userQueries(pool),
});

export type Queries = ReturnType<typeof createQueries>;
