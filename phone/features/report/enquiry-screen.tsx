import { isReviewEnquiry } from '@app/core/credit/codes.ts';
import { formatRupees } from '@app/core/money.ts';
import { formatDay } from '@app/core/text/format.ts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../api/use-language.ts';
import { Caption, Card, Heading, QueryScreen, ValueRow } from '../../ui/index.ts';
import { ItemActions } from '../alerts/parts/item-actions.tsx';
import { MissingItem } from './parts/missing-item.tsx';
import { useEnquiryPurpose } from './parts/use-account-name.ts';
import { useReportQuery } from './queries.ts';

export function EnquiryScreen(): ReactNode {
  const { t } = useTranslation('report');
  const { language } = useLanguage();
  const getPurpose = useEnquiryPurpose();
  const { enquiryId } = useLocalSearchParams<{ enquiryId: string }>();
  const query = useReportQuery();
  const enquiry = query.data?.snapshot?.report.enquiries.find(({ id }) => id === enquiryId);
  return (
    <QueryScreen title={t('enquiry.title')} query={query}>
      {() =>
        enquiry ? (
          <>
            <Card>
              <Heading>{enquiry.lender}</Heading>
              <ValueRow
                label={t('enquiry.date')}
                value={enquiry.date ? formatDay(enquiry.date, language) : t('notReported')}
              />
              <ValueRow label={t('enquiry.purpose')} value={getPurpose(enquiry)} />
              {enquiry.amount !== null && (
                <ValueRow label={t('enquiry.amount')} value={formatRupees(enquiry.amount)} />
              )}
              {enquiry.controlNumber !== null && (
                <ValueRow label={t('enquiry.controlNumber')} value={enquiry.controlNumber} />
              )}
            </Card>
            <Caption>
              {t(isReviewEnquiry(enquiry) ? 'enquiry.reviewAdvice' : 'enquiry.advice')}
            </Caption>
            <ItemActions item={{ kind: 'enquiry', id: enquiry.id }} />
          </>
        ) : (
          <MissingItem isFetching={query.isFetching} />
        )
      }
    </QueryScreen>
  );
}
