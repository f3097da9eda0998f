import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../../ports.ts';
import { Button, ButtonRow, useErrorToast } from '../../../ui/index.ts';
import { createCalendarFile, createCsvFile, type ScheduledLoan } from '../schedule-files.ts';

export function ShareScheduleButtons(loan: ScheduledLoan): ReactNode {
  const { t } = useTranslation('calculator');
  const { shareFile } = usePorts();
  const showError = useErrorToast();

  async function shareSchedule(createFile: typeof createCsvFile): Promise<void> {
    try {
      await shareFile(createFile(loan, t));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label={t('schedule.shareCalendar')}
        onPress={() => void shareSchedule(createCalendarFile)}
      />
      <Button
        variant="secondary"
        icon={Share2}
        label={t('schedule.shareCsv')}
        onPress={() => void shareSchedule(createCsvFile)}
      />
    </ButtonRow>
  );
}
