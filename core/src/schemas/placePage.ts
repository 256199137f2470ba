import * as z from 'zod';
import { quickAnswerSchema } from './answers';
import { idSchema, instantSchema } from './common';
import { placeSchema } from './places';
import { postSchema, quickQuestionSchema } from './posts';

export const factSchema = z.object({
  post_id: idSchema,
  quick_question: quickQuestionSchema,
  quick_answer: quickAnswerSchema,
  is_live: z.boolean(),
  created_at: instantSchema,
});
export type Fact = z.infer<typeof factSchema>;

export const placePageSchema = placeSchema.extend({
  follower_count: z.int(),
  following: z.boolean(),
  facts: z.array(factSchema).describe('The latest quick answer to each quick question'),
  open_questions: z.array(postSchema).describe('The newest three'),
});
export type PlacePage = z.infer<typeof placePageSchema>;
