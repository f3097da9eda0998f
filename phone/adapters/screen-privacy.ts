import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** Android can blank the app switcher only by blocking screenshots too. */
async function setSecureWindowFlag(isEnabled: boolean): Promise<void> {
  // The library ignores a repeated call, but a recreated activity has a window without the flag.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
}

export const setScreenHidden = Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureWindowFlag;
