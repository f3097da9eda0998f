import type { FileDownload } from '@app/core/api/endpoint.ts';
import { ApiError } from '@app/core/api/errors.ts';
import type { DocumentBlock } from '@app/core/document.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { formatDay } from '@app/core/text/format.ts';
import type { Context } from '../../context.ts';
import { renderPdf } from '../../pdf/render-pdf.ts';
import { getTranslator } from '../../translator.ts';
import { getPlatformOfficer } from '../lenders/service.ts';
import { findProfile } from '../profile/service.ts';
import { getDeletion } from './deletion.ts';

const toParagraph = (text: string): DocumentBlock => ({ kind: 'paragraph', text });

export async function renderDeletionReceipt(
  context: Context,
  userId: string,
  language: Language,
): Promise<FileDownload> {
  const { request, purgeOn, proofDeletedOn, lenderNames, hasDisbursedLoan } = await getDeletion(
    context,
    userId,
  );
  if (!request) throw new ApiError('not-found');
  const profile = await findProfile(context, userId);
  const t = getTranslator(language, 'privacy');

  const facts = [
    ...(profile ? [{ label: t('receipt.name'), value: profile.fullName }] : []),
    { label: t('receipt.reference'), value: String(request.referenceNumber) },
    { label: t('receipt.requestedOn'), value: formatDay(request.requestedAt, language) },
    { label: t('deletion.purgeOn'), value: formatDay(purgeOn, language) },
  ];
  const remainingRecords = [
    t('deletion.remains.proof', { proofDeletedOn }),
    t('deletion.remains.bureau'),
    t(lenderNames.length > 0 ? 'deletion.remains.lenders' : 'deletion.remains.noLenders'),
    ...lenderNames.map((name) => `• ${name}`),
    ...(hasDisbursedLoan ? [t('deletion.remains.loan')] : []),
  ];
  const blocks: DocumentBlock[] = [
    { kind: 'facts', rows: facts },
    toParagraph(t('deletion.stopped')),
    toParagraph(t('deletion.erasedData')),
    toParagraph(t('deletion.howToCancel', { purgeOn })),
    { kind: 'heading', text: t('deletion.remains.title') },
    ...remainingRecords.map(toParagraph),
    { kind: 'note', text: t('receipt.contact', getPlatformOfficer(context)) },
  ];
  return {
    fileName: `deletion-receipt-${request.referenceNumber}.pdf`,
    contentType: 'application/pdf',
    bytes: await renderPdf({ title: t('receipt.title'), blocks }, language),
  };
}
