import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Android can blank the app switcher only by blocking screenshots too. */
export function setScreenHidden(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isHidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return isHidden
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}
