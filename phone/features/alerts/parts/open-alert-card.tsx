import type { Alert } from '@app/core/api/alerts.ts';
import type { AlertCause, AlertStatus } from '@app/core/credit/monitoring/findings.ts';
import type { ItemField } from '@app/core/credit/monitoring/item-facts.ts';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ButtonRow,
  Caption,
  Card,
  Divider,
  Heading,
  IconCircle,
  Row,
  Stack,
  type ButtonProps,
} from '../../../ui/index.ts';
import { ItemFacts, ItemName } from '../../disputes/parts/item-details.tsx';
import { useAlertAnswer } from './use-alert-answer.ts';

/** The fields that the borrower needs in order to answer. */
const FIELDS_BY_CAUSE: Partial<Record<AlertCause, ItemField[]>> = {
  'new-enquiry': ['purpose', 'amount'],
  'new-account': ['openedOn', 'balance'],
  'newly-late': ['lateMonths', 'overdueAmount'],
  'closure-mismatch': ['status', 'balance'],
  'duplicate-account': ['openedOn', 'balance'],
  'closed-with-balance': ['closedOn', 'balance'],
  'late-before-opening': ['openedOn', 'lateMonths'],
};

export function OpenAlertCard({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alerts');
  const { cause, item, applicationId, claimedClosedOn } = alert;
  const { sendAnswer, pendingStatus } = useAlertAnswer(alert.id);

  const getAnswerProps = (status: AlertStatus): Omit<ButtonProps, 'label'> => ({
    requiresNetwork: true,
    isBusy: pendingStatus === status,
    isDisabled: pendingStatus !== undefined,
    onPress: () => sendAnswer(status),
  });

  return (
    <Card gap="md" testID={`alert-${cause}`}>
      <Row>
        <IconCircle icon={TriangleAlert} tone="warning" />
        <Stack gap="none" flex={1}>
          <Heading level={3}>{t(`causes.${cause}.title`)}</Heading>
          <Caption>{t('foundOn', { day: alert.createdAt })}</Caption>
        </Stack>
      </Row>
      <Divider />
      <Stack gap="xs">
        <ItemName item={item} />
        <ItemFacts item={item} fields={FIELDS_BY_CAUSE[cause] ?? []} />
        {cause === 'closure-mismatch' && claimedClosedOn !== null && (
          <Caption>{t('claimedClosedOn', { day: claimedClosedOn })}</Caption>
        )}
      </Stack>
      {applicationId === null ? (
        <Caption color="text">{t(`causes.${cause}.message`)}</Caption>
      ) : (
        <Banner tone="action" title={t('ownApplication')}>
          <Button
            variant="link"
            label={t('viewApplication')}
            onPress={() => router.navigate(`/applications/${applicationId}`)}
          />
        </Banner>
      )}
      <Stack gap="xs">
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(`causes.${cause}.confirm`)}
            {...getAnswerProps('confirmed')}
          />
          <Button
            variant="secondary"
            label={t(`causes.${cause}.deny`)}
            {...getAnswerProps('disputed')}
          />
        </ButtonRow>
        <Button variant="link" label={t('dismiss')} {...getAnswerProps('dismissed')} />
      </Stack>
    </Card>
  );
}
