import { z } from 'zod';
import { MOODS, timestampSchema } from '@/entities/journal/lib/schemas';

/** What `native/ios/InboxEntry.swift` writes. */
export const inboxEntrySchema = z.object({
  format: z.literal(1),
  id: z.string().regex(/^[\w-]{1,50}$/),
  createdAt: timestampSchema,
  text: z.string().trim().min(1),
  marker: z.enum(['best', 'hardest']).optional(),
  mood: z.literal(MOODS).optional(),
});

export type InboxEntry = z.infer<typeof inboxEntrySchema>;
