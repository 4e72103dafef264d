import { z } from 'zod';
import type { Credentials } from '@/shared/api/couch-client';

export const connectionSchema = z.object({
  id: z.string(),
  address: z.string(),
  user: z.string(),
  password: z.string(),
});
export type Connection = z.infer<typeof connectionSchema>;

export type FormFault =
  'badAddress' | 'needsHttps' | 'needsDatabase' | 'needsUser' | 'needsPassword';

// React Native's URL class differs from a browser's, so neither is relied on.
const ADDRESS =
  /^(?:([a-z]+):\/\/)?(?:([^/:]*)(?::([^/]*))?@)?([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?(\/[^\s?#]*)?(?:[?#].*)?$/i;
const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;

function decoded(text = ''): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Takes the form as people paste it, or names the field that is wrong. */
export const connectionForm = z
  .object({ address: z.string(), user: z.string(), password: z.string() })
  .transform((typed, context): Credentials => {
    const refuse = (field: keyof Credentials, message: FormFault): never => {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    };
    const parts = ADDRESS.exec(typed.address.trim());
    if (!parts) return refuse('address', 'badAddress');
    const [
      ,
      typedScheme,
      pastedUser,
      pastedPassword,
      typedHost = '',
      port = '',
      typedPath = '',
    ] = parts;
    const host = typedHost.toLowerCase();
    const plainest = LOOPBACK.test(host) ? 'http' : 'https';
    const scheme = typedScheme?.toLowerCase() ?? plainest;
    if (scheme !== 'https' && scheme !== plainest)
      return refuse('address', 'needsHttps');
    const path = typedPath.replace(/\/+$/, '');
    if (!path || path.includes('/_')) return refuse('address', 'needsDatabase');
    const user = typed.user.trim() || decoded(pastedUser);
    const password = typed.password || decoded(pastedPassword);
    if (!user) return refuse('user', 'needsUser');
    if (!password) return refuse('password', 'needsPassword');
    return { address: `${scheme}://${host}${port}${path}`, user, password };
  });
