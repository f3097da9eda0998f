import type { Dispute } from '@app/core/api/disputes.ts';
import { formatDay } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Timeline, type TimelineStep } from '../../../ui/index.ts';

export function DisputeTimeline({ dispute }: { dispute: Dispute }): ReactNode {
  const { t } = useTranslation('disputes');
  const { language } = useLanguage();
  const { status, raisedAt, receivedOn, filedBy, closedOn } = dispute;

  const steps: TimelineStep[] = [
    {
      title: t('statuses.raised'),
      detail: formatDay(raisedAt, language),
      state: status === 'raised' ? 'current' : 'done',
    },
  ];
  if (receivedOn !== null && filedBy !== null) {
    steps.push({
      title: t('statuses.with-bureau'),
      detail: t(`timeline.${filedBy}`, { day: receivedOn }),
      state: status === 'with-bureau' ? 'current' : 'done',
    });
  } else if (closedOn === null) {
    steps.push({ title: t('statuses.with-bureau'), state: 'upcoming' });
  }
  if (closedOn === null) {
    steps.push({ title: t('timeline.outcome'), state: 'upcoming' });
  } else {
    steps.push({
      title: t(`statuses.${status}`),
      detail: formatDay(closedOn, language),
      state: status === 'rejected' ? 'stopped' : 'done',
    });
  }
  return <Timeline steps={steps} />;
}
