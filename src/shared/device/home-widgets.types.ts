import { z } from 'zod';

/** All that a widget is given. It never holds journal text. */
export const snapshotSchema = z.object({
  count: z.int(),
  /** The first millisecond of next week. */
  weekEnd: z.number(),
  language: z.enum(['en', 'es']),
  linkKey: z.string(),
});

export type WidgetSnapshot = z.infer<typeof snapshotSchema>;
