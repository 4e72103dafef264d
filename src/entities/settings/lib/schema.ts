import { z } from 'zod';

export const settingsSchema = z.object({
  /** Random for each install. Sent only to the user's own database. */
  deviceId: z.string(),
  onboarded: z.boolean().default(false),
  lockEnabled: z.boolean().default(false),
  syncEnabled: z.boolean().default(false),
  /** What `syncEnabled` becomes at the next launch; null for no change. */
  syncPending: z.boolean().nullable().default(null),
  language: z.enum(['system', 'en', 'es']).default('system'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  diagnosticsOptIn: z.boolean().default(false),
  analyticsOptIn: z.boolean().default(false),
  weekStart: z.enum(['mon', 'sun']),
  /** Null while `weekStart` is still the locale's default. */
  weekStartChosenAt: z.iso.datetime().nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type FirstSettings = Pick<Settings, 'deviceId' | 'weekStart'>;
