import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, useFileShare } from '../../../ui/index.ts';
import { createCalendarFile, createCsvFile, type ScheduledLoan } from '../schedule-files.ts';

export function ShareScheduleButtons(loan: ScheduledLoan): ReactNode {
  const { t } = useTranslation('calculator');
  const calendarShare = useFileShare(() => createCalendarFile(loan, t));
  const csvShare = useFileShare(() => createCsvFile(loan, t));

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label={t('schedule.shareCalendar')}
        isBusy={calendarShare.isSharing}
        onPress={calendarShare.shareFile}
      />
      <Button
        variant="secondary"
        icon={Share2}
        label={t('schedule.shareCsv')}
        isBusy={csvShare.isSharing}
        onPress={csvShare.shareFile}
      />
    </ButtonRow>
  );
}
