import { expect, test } from 'vitest';
import { newAnswerSchema, newPostSchema, timeInputSchema } from '../src';
import { ID, refusal } from './support';

const NULLS = {
  body: null,
  live_only: null,
  psa_category: null,
  title: null,
  starts_at: null,
  photos: null,
};

test.each([
  { kind: 'question', body: 'Is it open today?' },
  { kind: 'psa', psa_category: 'sale', body: 'Half price' },
  { kind: 'event', title: 'Night market', starts_at: '2027-03-20T16:00:00Z' },
])('null for the optional fields of a $kind is the same as leaving them out', fields => {
  const post = { id: ID, place_id: ID, ...fields };
  expect(newPostSchema.parse({ ...NULLS, ...post })).toEqual(newPostSchema.parse(post));
});

test('an answer needs words unless it has a quick answer', () => {
  const answer = { id: ID, body: null, photos: null, fix: null };
  expect(refusal(newAnswerSchema, answer)).toBe('text_too_short');
  expect(refusal(newAnswerSchema, { ...answer, quick_answer: 'open_yes' })).toBeNull();
});

test.each(['2027-03-20T16:00Z', '2027-03-20T10:00:00-06:00', '2027-03-20T16:00:00.000000+00:00'])(
  '%s is 16:00 UTC',
  time => {
    expect(timeInputSchema.parse(time)).toBe('2027-03-20T16:00:00.000Z');
  },
);

test.each(['2027-03-20T10:00:00', '2027-02-30T10:00Z', '20/03/2027', '0000-01-01T00:00Z', '', 5])(
  '%j is refused as a time',
  time => {
    expect(refusal(timeInputSchema, time)).toMatch(/^Expected/);
  },
);
