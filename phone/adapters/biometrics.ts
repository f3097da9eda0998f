import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Biometrics } from '../ports.ts';

export const biometrics: Biometrics = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticate({ message, cancelLabel }) {
    const { success } = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: false,
    });
    return success;
  },
};
