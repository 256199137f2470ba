import type { Login } from '../server/apiClient';
import { TEST_LOGINS } from './testLogins';

export interface Member extends Login {
  /** Earned before the demo's posts begin. */
  earlier: { points: number; tips: number };
  follows: string[];
}

export const CAST = {
  ana: { ...TEST_LOGINS.ana, earlier: { points: 14, tips: 1 }, follows: ['Teatro Solís'] },
  // One tipped answer short of the next level.
  bruno: {
    ...TEST_LOGINS.bruno,
    earlier: { points: 26, tips: 2 },
    follows: ['Café Brasilero', 'Plaza España'],
  },
  carla: {
    ...TEST_LOGINS.carla,
    earlier: { points: 264, tips: 17 },
    follows: ['Teatro Solís', 'Mercado del Puerto'],
  },
  mateo: {
    name: 'Mateo R.',
    number: '99 000 101',
    earlier: { points: 1720, tips: 118 },
    follows: ['Teatro Solís', 'Plaza Independencia'],
  },
  lucia: {
    name: 'Lucía',
    number: '99 000 102',
    earlier: { points: 742, tips: 51 },
    follows: ['Teatro Solís', 'Mercado del Puerto'],
  },
  nelson: {
    name: 'Don Nelson',
    number: '99 000 103',
    earlier: { points: 4380, tips: 305 },
    follows: ['Café Brasilero', 'Plaza Independencia'],
  },
  sofia: {
    name: 'Sofía P.',
    number: '99 000 104',
    earlier: { points: 96, tips: 6 },
    follows: ['Plaza Zabala'],
  },
  yuki: { name: 'Yuki', number: '99 000 105', earlier: { points: 0, tips: 0 }, follows: [] },
} satisfies Record<string, Member>;

export type Who = keyof typeof CAST;
