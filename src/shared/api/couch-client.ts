import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { Refusal, type RefusalCause } from './sync-transport';

export interface Credentials {
  address: string;
  user: string;
  password: string;
}

/** Resolves on success, or on one of the `expected` statuses. */
export type CouchRequest = (
  config: AxiosRequestConfig,
  expected?: number[]
) => Promise<AxiosResponse>;

const REFUSALS: Record<number, RefusalCause> = {
  401: 'password',
  403: 'access',
  404: 'database',
};

export function createCouchClient({
  address,
  user,
  password,
}: Credentials): CouchRequest {
  const pair = String.fromCharCode(
    ...new TextEncoder().encode(`${user}:${password}`)
  );
  const client = axios.create({
    baseURL: address,
    timeout: 60_000,
    // A leftover session cookie would override the password.
    withCredentials: false,
    headers: {
      Authorization: `Basic ${btoa(pair)}`,
      Accept: 'application/json',
    },
    validateStatus: null,
  });
  return async (config, expected = []) => {
    const response = await client.request(config).catch(() => {
      // The library's error carries the password, so it goes no further.
      throw new Error('The database did not answer');
    });
    const { status } = response;
    if (status < 300 || expected.includes(status)) return response;
    const cause = REFUSALS[status];
    throw cause
      ? new Refusal(cause)
      : new Error(`The database answered ${status}`);
  };
}
