import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../api/use-is-online.ts';
import { Banner } from '../banner.tsx';
import { Caption } from '../text.tsx';
import { SPACING } from '../theme.ts';
import { useCurrentTime } from '../use-current-time.ts';

export interface OfflineBannerProps {
  /** When the data on screen was fetched, in epoch milliseconds. */
  updatedAt?: number;
  /** The server answered the last refresh with an error, so the data on screen may be stale. */
  hasRefreshFailed?: boolean;
}

const MINUTE_MS = 60_000;

function DataAge({ updatedAt }: { updatedAt: number }): ReactNode {
  const { t } = useTranslation();
  const minuteCount = Math.floor((useCurrentTime(MINUTE_MS) - updatedAt) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (dayCount > 0) return t('dataAge.days', { count: dayCount });
  if (hourCount > 0) return t('dataAge.hours', { count: hourCount });
  if (minuteCount > 0) return t('dataAge.minutes', { count: minuteCount });
  return t('dataAge.justNow');
}

export function OfflineBanner({ updatedAt, hasRefreshFailed }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !hasRefreshFailed) return null;

  const cause = isOnline ? 'refreshFailed' : 'offline';
  return (
    <View
      role="status"
      aria-live="polite"
      style={{ marginHorizontal: SPACING.lg, marginBottom: SPACING.sm }}
    >
      <Banner tone="warning" icon={isOnline ? undefined : WifiOff} title={t(`${cause}.title`)}>
        <Caption color="text">
          {t(`${cause}.message`)} {updatedAt !== undefined && <DataAge updatedAt={updatedAt} />}
        </Caption>
      </Banner>
    </View>
  );
}
