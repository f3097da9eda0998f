import type { MovableClock } from './clock.ts';
import type { Inbox } from './inbox.ts';

/** What each partner stand-in is started with. */
export interface StandInOptions {
  /** Where the API listens once it has started. */
  apiUrl: string;
  clock: MovableClock;
  inbox: Inbox;
  /** Lasts as long as the database does. */
  stateDirectory: string;
}
