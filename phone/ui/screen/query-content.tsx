import { hasErrorCode } from '@app/core/api/errors.ts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../api/use-error-text.ts';
import { useIsOnline } from '../../api/use-is-online.ts';
import { Button } from '../button.tsx';
import { EmptyState } from '../empty-state.tsx';
import { Skeleton } from '../skeleton.tsx';
import { navigateBack } from './frame.tsx';

/** The part of a react-query result, plain or infinite, that a screen needs. */
export interface ScreenQuery<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** A failed refetch keeps the cached data, unless the server replied that the record is gone. */
export function getDisplayData<Data>({ data, error }: ScreenQuery<Data>): Data | undefined {
  return hasErrorCode(error, 'not-found') ? undefined : data;
}

interface QueryContentProps<Data> {
  query: ScreenQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, or else its offline, error or loading state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorText = useErrorText();
  const data = getDisplayData(query);

  if (data !== undefined) return children(data);
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('offline.title')}
        message={t('offline.nothingSaved')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="bad"
        title={t('loadFailed')}
        message={getErrorText(query.error)}
      >
        {hasErrorCode(query.error, 'not-found') ? (
          <Button variant="secondary" label={t('goBack')} onPress={navigateBack} />
        ) : (
          <Button variant="secondary" label={t('retry')} onPress={() => void query.refetch()} />
        )}
      </EmptyState>
    );
  }
  return <Skeleton />;
}
