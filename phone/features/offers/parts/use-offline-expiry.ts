import type { Offer } from '@app/core/api/offers.ts';
import { countDaysBetween, toDay } from '@app/core/calendar.ts';
import { useIsOnline } from '../../../api/use-is-online.ts';
import { useCurrentTime } from '../../../ui/index.ts';

const UPDATE_INTERVAL_MS = 60_000;

/**
 * Returns a function that marks a cached offer as expired once the server's `daysLeft` have passed
 * since `fetchedAtMs`. The phone's date may be wrong, so it is never compared with `validUntil`.
 * Online, only the server decides, so a wrong clock cannot block an application.
 */
export function useOfflineExpiry(fetchedAtMs: number): (offer: Offer) => Offer {
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime(UPDATE_INTERVAL_MS);
  const elapsedDays = countDaysBetween(toDay(new Date(fetchedAtMs)), toDay(new Date(nowMs)));
  return (offer) =>
    !isOnline && offer.status === 'open' && elapsedDays > offer.daysLeft
      ? { ...offer, status: 'expired' }
      : offer;
}
