import * as z from 'zod';
import { idSchema } from './common';

export const REPORT_TARGETS = ['post', 'answer', 'user', 'place'] as const;
export const REPORT_REASONS = ['spam', 'abuse', 'sexual', 'false', 'privacy', 'other'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORTERS_TO_HIDE = 3;

export const newReportSchema = z.object({
  target_type: z.enum(REPORT_TARGETS),
  target_id: idSchema,
  reason: z.enum(REPORT_REASONS),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const moderationSchema = z
  .object({
    state: z.enum(['under_review', 'removed', 'restored']),
    reason: z.enum(REPORT_REASONS).nullable(),
    note: z.string().nullable(),
  })
  .describe("Sent to the item's author alone");
export type Moderation = z.infer<typeof moderationSchema>;

export const isHidden = ({ moderation }: { moderation: Moderation | null }) =>
  moderation !== null && moderation.state !== 'restored';
