import { listItemFacts } from '@app/core/credit/monitoring/item-facts.ts';
import { describeStep } from '@app/core/credit/plan/step-text.ts';
import type { PlanStep } from '@app/core/credit/plan/step.ts';
import type { DocumentBlock } from '@app/core/document.ts';
import { formatAmount, type Formatter, type TextKey } from './formatter.ts';
import { describeSnapshot } from './report-section.ts';
import type { Sections } from './section.ts';

function describePlanStep(step: PlanStep, { t, buildFacts }: Formatter): DocumentBlock[] {
  const { title, reason } = describeStep(step, (key, values) =>
    t(`plan:${key}` as TextKey, values),
  );
  const status = step.status === 'todo' ? null : t(`plan:step.sections.${step.status}`);
  return [
    { kind: 'heading', text: title },
    { kind: 'paragraph', text: reason },
    buildFacts({ 'disputes:fields.status': status }),
  ];
}

export const CREDIT_SECTIONS = {
  bureau_customers: ({ details }, { t, findText, buildFacts }) => ({
    blocks: [
      buildFacts({
        'report:check.gender': t(`report:check.genders.${details.gender}`),
        'report:check.street': details.street,
        'report:check.city': details.city,
        'report:check.state': findText(`report:states.${details.stateCode}`),
        'report:check.email': details.email,
      }),
    ],
  }),

  snapshots: describeSnapshot,

  alerts: ({ cause, item, status, isCleared, createdAt }, { t, language }) => {
    const statusKeys = {
      open: isCleared ? 'alerts:statuses.cleared' : 'privacy:export.alertStatuses.open',
      disputed: 'privacy:export.alertStatuses.disputed',
      confirmed: 'alerts:statuses.confirmed',
      dismissed: 'alerts:statuses.dismissed',
    } as const;
    return {
      title: t(`alerts:causes.${cause}.title`),
      blocks: [
        { kind: 'paragraph', text: t(statusKeys[status]) },
        { kind: 'facts', rows: listItemFacts(item, language) },
        { kind: 'note', text: t('alerts:foundOn', { day: createdAt }) },
      ],
    };
  },

  disputes: ({ details, correction, ...dispute }, { t, language, buildFacts, formatDate }) => ({
    title: t(`disputes:reasons.${dispute.reason}`),
    blocks: [
      buildFacts({
        'disputes:fields.status': t(`disputes:statuses.${dispute.status}`),
        'complaints:detail.yourWords': details.note,
        'privacy:export.labels.date': formatDate(dispute.raisedAt),
        'disputes:selfFiling.receivedOn': formatDate(dispute.receivedOn),
        'disputes:fields.bureauReference': dispute.bureauReference,
        'disputes:fields.closedOn': formatDate(dispute.closedOn),
        'privacy:export.labels.rejectionReason': dispute.rejectReason,
        'report:title': correction && t(`disputes:standing.${correction}.title`),
      }),
      { kind: 'heading', text: t('privacy:export.labels.reportItem') },
      { kind: 'facts', rows: listItemFacts(details.item, language) },
    ],
  }),

  closed_loan_claims: (claim, { t, buildFacts, formatDate }) => ({
    title: claim.lender,
    blocks: [
      buildFacts({
        'disputes:fields.last4': claim.last4,
        'closedLoans:form.closedOn': formatDate(claim.closedOn),
        'disputes:fields.status': t(`closedLoans:verdicts.${claim.verdict}`),
      }),
    ],
  }),

  plans: ({ assessment: { factors, affordability }, steps }, page) => {
    const { t, buildFacts } = page;
    const grades = factors.map(({ name, grade }) => ({
      label: t(`plan:assessment.factors.${name}`),
      value: t(`plan:assessment.grades.${grade}`),
    }));
    return {
      title: t('plan:assessment.title'),
      blocks: [
        { kind: 'facts', rows: grades },
        buildFacts({
          'plan:assessment.affordability.emis': formatAmount(affordability.monthlyEmis),
          'plan:assessment.affordability.emi': formatAmount(affordability.affordableEmi),
        }),
        ...steps.flatMap((step) => describePlanStep(step, page)),
      ],
    };
  },
} satisfies Sections;
