import type { Application } from '@app/core/api/applications.ts';
import { buildTimeline } from '@app/core/applications/timeline.ts';
import { formatDay } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Caption, Card, Divider, Timeline } from '../../../ui/index.ts';

export function StatusTimeline({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation('applications');
  const { language } = useLanguage();
  const steps = buildTimeline(application.status, application.history).map(
    ({ status, state, recordedAt }) => ({
      state,
      title: t(`statuses.${status}`),
      detail: recordedAt ? formatDay(recordedAt, language) : undefined,
    }),
  );
  return (
    <Card gap="md">
      <Timeline steps={steps} />
      <Divider />
      <Caption selectable>{t('tracker.reference', { reference: application.reference })}</Caption>
    </Card>
  );
}
