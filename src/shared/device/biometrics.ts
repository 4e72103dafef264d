import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import type { Biometrics, Verdict } from './biometrics.types';

async function verify(promptMessage: string): Promise<Verdict> {
  // Unlike `isEnrolledAsync`, the level counts a passcode without biometrics.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
    return 'unprotected';
  }
  const { success } = await authenticateAsync({ promptMessage });
  return success ? 'passed' : 'refused';
}

export const biometrics: Biometrics = { enrol: verify, verify };
