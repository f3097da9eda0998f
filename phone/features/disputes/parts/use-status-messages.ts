import type { Dispute } from '@app/core/api/disputes.ts';
import type { Correction } from '@app/core/credit/monitoring/correction.ts';
import { COMPENSATION_PER_DAY } from '@app/core/credit/monitoring/dispute-clock.ts';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../ui/index.ts';

interface StatusMessage {
  tone: Tone;
  title: string;
  message: string;
}

const TONE_BY_CORRECTION: Record<Correction, Tone> = {
  corrected: 'good',
  'not-corrected': 'bad',
  unclear: 'warning',
};

function describeCorrection(t: TFunction<'disputes'>, dispute: Dispute): StatusMessage | null {
  const { correction, correctionCheckedOn: day } = dispute;
  if (correction === null || day === null) return null;
  return {
    tone: TONE_BY_CORRECTION[correction],
    title: t(`standing.${correction}.title`),
    message: t(`standing.${correction}.message`, { day }),
  };
}

function describeStatus(t: TFunction<'disputes'>, dispute: Dispute): StatusMessage | null {
  const { status, rejectReason: reason, correction } = dispute;
  if (reason !== null) {
    return {
      tone: 'bad',
      title: t('standing.rejected.title'),
      message: t('standing.rejected.message', { reason }),
    };
  }
  if (status === 'raised' || (status === 'resolved' && correction === null)) {
    const tone = status === 'raised' ? 'warning' : 'good';
    return { tone, title: t(`standing.${status}.title`), message: t(`standing.${status}.message`) };
  }
  return null;
}

function describeClock(
  t: TFunction<'disputes'>,
  { clock, filedBy, closedBy }: Dispute,
): StatusMessage | null {
  if (clock === null) return null;
  const { daysLeft, daysOverdue, compensation: amount } = clock;
  const terms = { deadlineOn: clock.deadlineOn, dailyAmount: COMPENSATION_PER_DAY };
  if (daysOverdue > 0 && closedBy === 'report') {
    return {
      tone: 'warning',
      title: t('standing.owedAtMost', { amount }),
      message: t('standing.overdueAtMost', terms),
    };
  }
  if (daysOverdue > 0) {
    // CIBIL answers whoever filed, so a self-filed dispute may be settled without our knowledge.
    const isAnswerUnknown = filedBy === 'borrower' && closedBy === null;
    return {
      tone: 'warning',
      title: t(isAnswerUnknown ? 'standing.owedIfUnanswered' : 'standing.owed', { amount }),
      message: t('standing.overdue', { ...terms, count: daysOverdue }),
    };
  }
  if (closedBy !== null) return null;
  return {
    tone: 'action',
    title: daysLeft === 0 ? t('standing.lastDay') : t('standing.daysLeft', { count: daysLeft }),
    message: t('standing.deadline', terms),
  };
}

/** Describes the status of `dispute`, the most important message first. */
export function useStatusMessages(dispute: Dispute): StatusMessage[] {
  const { t } = useTranslation('disputes');
  return [describeCorrection, describeStatus, describeClock].flatMap(
    (describe) => describe(t, dispute) ?? [],
  );
}
