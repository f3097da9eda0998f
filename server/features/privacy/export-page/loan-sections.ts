import type { DocumentKind } from '@app/core/api/documents.ts';
import { buildKfs } from '@app/core/offers/kfs.ts';
import { getTranslator } from '../../../translator.ts';
import { formatAmount, type TextKey } from './formatter.ts';
import type { Sections } from './section.ts';

const DOCUMENT_NAME_KEYS: Record<DocumentKind, TextKey> = {
  pan: 'documents:slots.pan.title',
  address: 'documents:slots.address.title',
  professional: 'privacy:export.labels.workProof',
};

export const LOAN_SECTIONS = {
  documents: (document, { t, buildFacts, formatDate }) => ({
    title: t(DOCUMENT_NAME_KEYS[document.kind]),
    blocks: [
      buildFacts({
        'disputes:fields.status': t(`documents:statuses.${document.status}`),
        'privacy:export.labels.rejectionReason': document.rejectReason,
        'privacy:export.labels.date': formatDate(document.uploadedAt),
        'privacy:export.labels.isReplaced': !document.isCurrent,
      }),
    ],
  }),

  offer_searches: (search, { t, buildFacts, formatDate }) => {
    const declines = search.declines.map(({ lenderName, reasons }) => ({
      label: lenderName,
      value: reasons.map(({ code, limit }) => t(`lenders:reasons.${code}`, { limit })).join('\n'),
    }));
    return {
      blocks: [
        buildFacts({
          'privacy:export.labels.date': formatDate(search.searchedOn),
          'offers:request.amount': formatAmount(search.amount),
          'offers:request.tenure': search.tenureMonths,
          'profile:monthlyIncome': formatAmount(search.monthlyIncome),
          'plan:assessment.affordability.emis': formatAmount(search.existingEmis),
        }),
        { kind: 'facts', rows: declines },
      ],
    };
  },

  offers: (offer, { language }) => ({
    title: `${offer.lender.name} · ${formatAmount(offer.terms.amount)}`,
    isCollapsed: true,
    blocks: buildKfs({ ...offer, language, t: getTranslator(language, 'kfs') }).blocks,
  }),

  applications: (application, { t, buildFacts, formatDate, applicationNamesById }) => ({
    title: applicationNamesById.get(application.id),
    blocks: [
      buildFacts({
        'disputes:fields.status': t(`applications:statuses.${application.status}`),
        'offers:request.amount': formatAmount(application.amount),
        'offers:request.tenure': application.tenureMonths,
        'privacy:export.labels.date': formatDate(application.submittedAt),
        'privacy:export.labels.rejectionReason': application.rejectionReason,
        'privacy:export.labels.disbursedAmount': formatAmount(application.disbursedAmount),
        'privacy:export.labels.disbursedOn': formatDate(application.disbursedOn),
        'privacy:export.labels.firstDueOn': formatDate(application.firstDueOn),
      }),
    ],
  }),

  application_history: (entry, { buildFacts, formatDate, applicationNamesById }) => ({
    title: applicationNamesById.get(entry.applicationId),
    blocks: [
      buildFacts({
        [`applications:statuses.${entry.status}` satisfies TextKey]: formatDate(entry.recordedAt),
      }),
    ],
  }),

  application_messages: (message, { buildFacts, formatDate, applicationNamesById }) => ({
    title: applicationNamesById.get(message.applicationId),
    blocks: [
      buildFacts({
        [`privacy:export.senders.${message.sender}` satisfies TextKey]: formatDate(message.sentAt),
      }),
      { kind: 'paragraph', text: message.body },
    ],
  }),

  lender_deliveries: (delivery, { t, buildFacts, formatDate, applicationNamesById }) => ({
    title: applicationNamesById.get(delivery.applicationId),
    blocks: [
      buildFacts({
        [`privacy:export.deliveryKinds.${delivery.kind}` satisfies TextKey]: t(
          `applications:messages.states.${delivery.status}`,
        ),
        'privacy:export.labels.date': formatDate(delivery.createdAt),
      }),
    ],
  }),

  complaints: ({ lenderId, ...complaint }, { t, buildFacts, formatDate, lenderNamesById }) => {
    const subject = lenderId === null ? t('common:appName') : lenderNamesById.get(lenderId);
    return {
      title: t('complaints:detail.reference', { referenceNumber: complaint.referenceNumber }),
      blocks: [
        {
          kind: 'note',
          text: t('complaints:detail.summary', { subject, filedOn: complaint.filedOn }),
        },
        buildFacts({
          'complaints:detail.yourWords': complaint.description,
          'privacy:export.labels.reply': complaint.reply,
          'privacy:export.labels.repliedOn': formatDate(complaint.repliedOn),
        }),
      ],
    };
  },
} satisfies Sections;
