import type { Dispute, LetterRecipient } from '@app/core/api/disputes.ts';
import type { FileDownload } from '@app/core/api/endpoint.ts';
import { ApiError } from '@app/core/api/errors.ts';
import type { Day } from '@app/core/calendar.ts';
import {
  COMPENSATION_PER_DAY,
  RESOLUTION_DAYS,
} from '@app/core/credit/monitoring/dispute-clock.ts';
import { findDefraudedLender } from '@app/core/credit/monitoring/dispute-reasons.ts';
import { listItemFacts } from '@app/core/credit/monitoring/item-facts.ts';
import type { DocumentBlock, Fact, TextDocument } from '@app/core/document.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { formatDay } from '@app/core/text/format.ts';
import { getToday, type Context } from '../../context.ts';
import { renderPdf } from '../../pdf/render-pdf.ts';
import { getTranslator } from '../../translator.ts';
import { getDispute } from './queries.ts';

/** Filled in by hand. The server never sends a full PAN back. */
const BLANK_LINE = '_'.repeat(60);
const SIGNATURE_LINE = '_'.repeat(36);

interface LetterInput {
  dispute: Dispute;
  sender: { fullName: string; birthDate: Day; mobile: string | null };
  /** From the borrower's closed-loan claim on the disputed account. */
  claimedClosedOn: Day | null;
  today: Day;
  language: Language;
}

/** The parts in which the two letters differ. */
interface LetterWording {
  title: string;
  recipient: string;
  opening: string;
  requests: string[];
  deadline: string;
  extraSenderFacts: Fact[];
}

function getBureauWording({ dispute, claimedClosedOn, language }: LetterInput): LetterWording {
  const t = getTranslator(language, 'disputes');
  const requests: string[] = [t(`letter.requests.${dispute.reason}`)];
  if (dispute.reason === 'already-closed' && claimedClosedOn !== null) {
    requests.push(t('letter.closedOn', { day: claimedClosedOn }));
  }
  return {
    title: t('letter.bureau.title'),
    recipient: t('letter.bureau.recipient'),
    opening: t('letter.bureau.opening'),
    requests,
    deadline: t('letter.bureau.deadline', {
      dailyAmount: COMPENSATION_PER_DAY,
      dayCount: RESOLUTION_DAYS,
    }),
    extraSenderFacts: [],
  };
}

function getLenderWording({ dispute, language }: LetterInput): LetterWording {
  const t = getTranslator(language, 'disputes');
  const lender = findDefraudedLender(dispute.reason, dispute.item);
  if (lender === null) throw new ApiError('not-found');
  return {
    title: t('letter.lender.title'),
    recipient: t('letter.lender.recipient', { lender }),
    opening: t('letter.lender.opening'),
    requests: [t('letter.lender.requests')],
    deadline: t('letter.lender.deadline', { dayCount: RESOLUTION_DAYS }),
    extraSenderFacts: [{ label: t('letter.lender.policeReference'), value: BLANK_LINE }],
  };
}

function composeLetter(
  { dispute, sender, today, language }: LetterInput,
  wording: LetterWording,
): TextDocument {
  const t = getTranslator(language, 'disputes');
  const toParagraph = (text: string): DocumentBlock => ({ kind: 'paragraph', text });
  const itemFacts: Fact[] = [
    { label: t('fields.controlNumber'), value: dispute.controlNumber ?? BLANK_LINE },
    { label: t('fields.reportDate'), value: formatDay(dispute.reportPulledOn, language) },
    ...listItemFacts(dispute.item, language),
  ];
  const senderFacts: Fact[] = [
    { label: t('letter.sender.fullName'), value: sender.fullName },
    { label: t('letter.sender.birthDate'), value: formatDay(sender.birthDate, language) },
    { label: t('letter.sender.mobile'), value: sender.mobile ?? BLANK_LINE },
    { label: t('letter.sender.pan'), value: BLANK_LINE },
    { label: t('letter.sender.replyAddress'), value: BLANK_LINE },
    ...wording.extraSenderFacts,
  ];
  return {
    title: wording.title,
    blocks: [
      toParagraph(t('letter.date', { day: today })),
      toParagraph(t('letter.to', { recipient: wording.recipient })),
      toParagraph(t('letter.salutation')),
      toParagraph(wording.opening),
      { kind: 'heading', text: t('letter.itemHeading') },
      { kind: 'facts', rows: itemFacts },
      { kind: 'heading', text: t('letter.requestHeading') },
      ...wording.requests.map(toParagraph),
      ...(dispute.note === null ? [] : [toParagraph(dispute.note)]),
      toParagraph(wording.deadline),
      { kind: 'heading', text: t('letter.senderHeading') },
      { kind: 'facts', rows: senderFacts },
      toParagraph(`${t('letter.closing')}\n\n${SIGNATURE_LINE} (${sender.fullName})`),
    ],
  };
}

export async function renderLetter(
  context: Context,
  userId: string,
  request: { disputeId: string; recipient: LetterRecipient; language: Language },
): Promise<FileDownload> {
  const { disputeId, recipient, language } = request;
  const dispute = await getDispute(context, userId, disputeId);
  const accountId = dispute.item.kind === 'account' ? dispute.item.id : null;
  const { claimedClosedOn, ...sender } = await context.db
    .selectFrom('users')
    .innerJoin('profiles', 'profiles.userId', 'users.id')
    .leftJoin('closed_loan_claims as claims', (join) =>
      join.onRef('claims.userId', '=', 'users.id').on('claims.accountId', '=', accountId),
    )
    .select(['fullName', 'birthDate', 'mobile', 'claims.closedOn as claimedClosedOn'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('profile-required'));

  const input = { dispute, sender, claimedClosedOn, today: getToday(context), language };
  const wording = recipient === 'bureau' ? getBureauWording(input) : getLenderWording(input);
  return {
    fileName: `letter-to-${recipient}.pdf`,
    contentType: 'application/pdf',
    bytes: await renderPdf(composeLetter(input, wording), language),
  };
}
