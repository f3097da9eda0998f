import type { ReportSnapshot } from '@app/core/api/report.ts';
import { summarizeAccounts } from '@app/core/credit/report-summary.ts';
import { getScoreBand } from '@app/core/credit/score-bands.ts';
import { formatPercent, formatRupees } from '@app/core/money.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Caption, Card, Divider, Figure, Row, ValueRow } from '../../../ui/index.ts';
import { NoScoreWelcome } from './no-score-welcome.tsx';
import { BAND_STYLES } from './score-gauge.tsx';

function BandBadge({ score }: { score: number }): ReactNode {
  const { t } = useTranslation('report');
  const { name } = getScoreBand(score);
  return <Badge tone={BAND_STYLES[name].tone} label={t(`score.bands.${name}`)} />;
}

export function ReportSummary({
  snapshot: { report, pulledOn },
}: {
  snapshot: ReportSnapshot;
}): ReactNode {
  const { t } = useTranslation('report');
  const { score, accounts, controlNumber } = report;
  const { totalOwed, totalOverdue, cardUsePercent } = summarizeAccounts(accounts);
  return (
    <Card>
      {score === null ? (
        <NoScoreWelcome reason={report.noScoreReason} />
      ) : (
        <Row justify="space-between">
          <Figure label={t('summary.score')} term="cibil" value={String(score)} variant="figure" />
          <BandBadge score={score} />
        </Row>
      )}
      {accounts.length > 0 && (
        <>
          <ValueRow label={t('summary.owed')} value={formatRupees(totalOwed)} />
          <ValueRow
            label={t('fields.overdueAmount')}
            value={formatRupees(totalOverdue)}
            valueColor={totalOverdue > 0 ? 'bad' : 'text'}
          />
        </>
      )}
      {cardUsePercent !== null && (
        <ValueRow
          label={t('summary.cardUse')}
          term="utilisation"
          value={formatPercent(cardUsePercent)}
        />
      )}
      <Divider />
      <Caption selectable>
        {controlNumber === null
          ? t('summary.date', { pulledOn })
          : t('summary.reference', { pulledOn, controlNumber })}
      </Caption>
    </Card>
  );
}
