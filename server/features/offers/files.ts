import type { FileDownload } from '@app/core/api/endpoint.ts';
import { buildKfs } from '@app/core/offers/kfs.ts';
import { selectTranslation } from '@app/core/offers/terms.ts';
import type { Language } from '@app/core/text/define-text.ts';
import type { Context } from '../../context.ts';
import { prepareRead, requireRow, type RecordPlaceholders } from '../../db/batched-read.ts';
import { renderPdf } from '../../pdf/render-pdf.ts';
import { getTranslator } from '../../translator.ts';
import { buildAgreementDocument } from './agreement-html.ts';
import { getOffer } from './queries.ts';

export interface OfferDocumentRequest {
  userId: string;
  offerId: string;
  language: Language;
}

export async function renderKfsFile(
  context: Context,
  { userId, offerId, language }: OfferDocumentRequest,
): Promise<FileDownload> {
  const offer = await getOffer(context, userId, offerId);
  const kfs = buildKfs({ ...offer, language, t: getTranslator(language, 'kfs') });
  return {
    fileName: `key-facts-${offer.terms.proposalNumber}.pdf`,
    contentType: 'application/pdf',
    bytes: await renderPdf(kfs, language),
  };
}

const queryAgreement = prepareRead(({ db }, { id, userId }: RecordPlaceholders) =>
  db.selectFrom('offers').select('agreementHtml').where('id', '=', id).where('userId', '=', userId),
);

/** Falls back to English, and returns the language that the document is in. */
export async function getAgreement(
  context: Context,
  { userId, offerId, language: requestedLanguage }: OfferDocumentRequest,
): Promise<{ html: string; language: Language }> {
  const { agreementHtml } = requireRow(await queryAgreement(context, { id: offerId, userId }));
  const language = requestedLanguage in agreementHtml ? requestedLanguage : 'en';
  return {
    language,
    html: buildAgreementDocument(selectTranslation(agreementHtml, language), language),
  };
}

export async function renderAgreementFile(
  context: Context,
  request: OfferDocumentRequest,
): Promise<FileDownload> {
  const { terms } = await getOffer(context, request.userId, request.offerId);
  const { html } = await getAgreement(context, request);
  return {
    fileName: `loan-agreement-${terms.proposalNumber}.html`,
    contentType: 'text/html',
    bytes: Buffer.from(html),
  };
}
