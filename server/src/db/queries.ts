import type { Pool } from 'pg';
import { accountQueries } from './accounts';
import { answerQueries } from './answers';
import { blockQueries } from './blocks';
import { followQueries } from './follows';
import { mapQueries } from './map';
import { photoQueries } from './photos';
import { placeQueries } from './places';
import { ping } from './pool';
import { postChangeQueries } from './postChanges';
import { postListQueries } from './postLists';
import { postQueries } from './posts';
import { reportQueries } from './reports';
import { codeQueries, sessionQueries } from './signIn';
import { userQueries } from './users';

export const createQueries = (pool: Pool) => ({
  accounts: accountQueries(pool),
  answers: answerQueries(pool),
  blocks: blockQueries(pool),
  codes: codeQueries(pool),
  follows: followQueries(pool),
  map: mapQueries(pool),
  photos: photoQueries(pool),
  pingDatabase: () => ping(pool),
  places: placeQueries(pool),
  postChanges: postChangeQueries(pool),
  postLists: postListQueries(pool),
  posts: postQueries(pool),
  reports: reportQueries(pool),
  sessions: sessionQueries(pool),
  users: userQueries(pool),
});

export type Queries = ReturnType<typeof createQueries>;
