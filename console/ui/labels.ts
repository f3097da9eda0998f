import type { DocumentKind } from '@app/core/api/documents.ts';
import type { EmploymentType } from '@app/core/api/profile.ts';
import type { LenderDetails } from '@app/core/offers/catalogue.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { disputesText } from '@app/core/text/disputes.ts';

export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'Hindi' };

export const DOCUMENT_NAMES: Record<DocumentKind, string> = {
  pan: 'PAN card',
  address: 'Address proof',
  professional: 'Proof of work',
};

export const EMPLOYMENT_NAMES: Record<EmploymentType, string> = {
  salaried: 'Salaried',
  'self-employed': 'Self-employed',
};

export const LENDER_TYPE_NAMES: Record<LenderDetails['type'], string> = {
  bank: 'Bank',
  nbfc: 'NBFC',
};

/** In the words that the borrower chose. */
export const DISPUTE_REASON_NAMES = disputesText.en.reasons;

export function toOptions(
  namesByValue: Record<string, string>,
): { value: string; label: string }[] {
  return Object.entries(namesByValue).map(([value, label]) => ({ value, label }));
}
