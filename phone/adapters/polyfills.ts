// Built-ins that pass the type check and every test, but that Hermes may lack.
import 'core-js/es/array/to-sorted';
import 'core-js/es/map/group-by';
import 'core-js/es/object/group-by';
import { getRandomValues } from 'expo-crypto';

// The ics package generates event ids with it.
Object.assign(globalThis, { crypto: { getRandomValues } });
