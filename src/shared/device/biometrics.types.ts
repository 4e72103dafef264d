/** `unprotected`: the device has no passcode or passkey left to ask for. */
export type Verdict = 'passed' | 'refused' | 'unprotected';

export interface Biometrics {
  /** Sets up and tries the check. Rejects with the reason if there can be none. */
  enrol(prompt: string): Promise<Verdict>;
  verify(prompt: string): Promise<Verdict>;
}
