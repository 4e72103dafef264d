import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Hides the app in the switcher. On Android this also blocks screenshots. */
export function setScreenCover(covered: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    return covered ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  }
  return covered
    ? enableAppSwitcherProtectionAsync(FULL_BLUR)
    : disableAppSwitcherProtectionAsync();
}
