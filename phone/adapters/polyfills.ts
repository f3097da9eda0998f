// Hermes lacks this ES2023 method. `lib` in tsconfig.json keeps later built-ins out of the app.
import 'core-js/es/array/to-sorted';
import { getRandomValues } from 'expo-crypto';

// The ics package generates event ids with it.
Object.assign(globalThis, { crypto: { getRandomValues } });
