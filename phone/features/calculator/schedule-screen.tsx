import { addMonths, toDay } from '@app/core/calendar.ts';
import type { LoanTerms } from '@app/core/loan/annuity.ts';
import { scenarioSchema } from '@app/core/loan/scenario.ts';
import { formatDateInput, readDate } from '@app/core/typed-input.ts';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../api/use-error-text.ts';
import { Button, Card, DateField, EmptyState, Heading, Screen } from '../../ui/index.ts';
import { IndicativeNote } from './parts/indicative-note.tsx';
import { ScheduleTable } from './parts/schedule-table.tsx';
import { ShareScheduleButtons } from './parts/share-schedule-buttons.tsx';
import { useScenarioParams } from './parts/route-params.ts';

/** Uses the device's clock, because the calculator works without the server. */
function getDefaultDateText(): string {
  return formatDateInput(addMonths(toDay(new Date()), 1));
}

function DatedSchedule({ terms }: { terms: LoanTerms }): ReactNode {
  const { t } = useTranslation('calculator');
  const getProblemText = useProblemText();
  const [dateText, setDateText] = useState(getDefaultDateText);
  const firstDueOn = readDate(dateText);
  return (
    <>
      <Card>
        <Heading>{t('terms', { ...terms })}</Heading>
        <DateField
          label={t('schedule.firstDueOn')}
          value={dateText}
          onChange={setDateText}
          error={firstDueOn.ok ? undefined : getProblemText(firstDueOn.problem)}
        />
      </Card>
      {firstDueOn.ok && (
        <>
          <ShareScheduleButtons terms={terms} firstDueOn={firstDueOn.value} />
          <ScheduleTable terms={terms} firstDueOn={firstDueOn.value} />
          <IndicativeNote />
        </>
      )}
    </>
  );
}

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation('calculator');
  const scenario = scenarioSchema.safeParse(useScenarioParams()).data;
  return (
    <Screen title={t('schedule.title')} hasOfflineBanner={false}>
      {scenario ? (
        <DatedSchedule terms={scenario} />
      ) : (
        <EmptyState
          icon={CalendarDays}
          title={t('schedule.missingTitle')}
          message={t('schedule.missingMessage')}
        >
          <Button label={t('title')} onPress={() => router.replace('/emi-calculator')} />
        </EmptyState>
      )}
    </Screen>
  );
}
