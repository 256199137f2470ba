import { createSecretKey } from 'node:crypto';
import { DAY, idSchema, SECOND } from '@askyonder/core';
import jwt from 'jsonwebtoken';
import * as z from 'zod';
import type { Clock } from '../clock';

export interface SignIn {
  userId: string;
  sessionId: string;
}

export const signInExpiry = (now: Date) => new Date(now.getTime() + 90 * DAY);

const claimsSchema = z.object({ sub: idSchema, sid: idSchema });
const inSeconds = (time: Date | number) => Math.floor(Number(time) / SECOND);

export function createTokens(secret: string, clock: Clock) {
  // Given a string, jsonwebtoken would derive the key again for every check.
  const key = createSecretKey(secret, 'utf8');
  return {
    issue: ({ userId, sessionId }: SignIn, now: Date) =>
      jwt.sign(
        { sub: userId, sid: sessionId, iat: inSeconds(now), exp: inSeconds(signInExpiry(now)) },
        key,
      ),

    read(token: string): SignIn | null {
      try {
        const { sub, sid } = claimsSchema.parse(
          jwt.verify(token, key, { algorithms: ['HS256'], clockTimestamp: inSeconds(clock.now()) }),
        );
        return { userId: sub, sessionId: sid };
      } catch {
        return null;
      }
    },
  };
}

export type Tokens = ReturnType<typeof createTokens>;
