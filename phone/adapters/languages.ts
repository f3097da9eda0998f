import { getLocales } from 'expo-localization';

export function getDeviceLanguages(): string[] {
  return getLocales().flatMap(({ languageCode }) => languageCode ?? []);
}
