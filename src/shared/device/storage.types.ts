/** Each call is atomic by itself; two calls are never atomic together. */
export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  get(key: string): Promise<string | null>;
  set(key: string, json: string): Promise<void>;
  remove(key: string): Promise<void>;
}
