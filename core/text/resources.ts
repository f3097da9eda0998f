import { alertsText } from './alerts.ts';
import { applicationsText } from './applications.ts';
import { calculatorText } from './calculator.ts';
import { closedLoansText } from './closed-loans.ts';
import { commonText } from './common.ts';
import { complaintsText } from './complaints.ts';
import { consentsText } from './consents.ts';
import { deviceText } from './device.ts';
import { disputesText } from './disputes.ts';
import { documentReviewText } from './document-review.ts';
import { documentsText } from './documents.ts';
import { homeText } from './home.ts';
import { kfsText } from './kfs.ts';
import { lendersText } from './lenders.ts';
import { mailText } from './mail.ts';
import { notificationsText } from './notifications.ts';
import { offersText } from './offers.ts';
import { planText } from './plan.ts';
import { privacyText } from './privacy.ts';
import { profileText } from './profile.ts';
import { reportText } from './report.ts';
import { settingsText } from './settings.ts';
import { signInText } from './sign-in.ts';
import { simulatorText } from './simulator.ts';
import type { Language, TextTree } from './define-text.ts';

/** One i18next namespace per entry. */
const TEXT_BY_NAMESPACE = {
  alerts: alertsText,
  applications: applicationsText,
  calculator: calculatorText,
  closedLoans: closedLoansText,
  common: commonText,
  complaints: complaintsText,
  consents: consentsText,
  device: deviceText,
  disputes: disputesText,
  documentReview: documentReviewText,
  documents: documentsText,
  home: homeText,
  kfs: kfsText,
  lenders: lendersText,
  mail: mailText,
  notifications: notificationsText,
  offers: offersText,
  plan: planText,
  privacy: privacyText,
  profile: profileText,
  report: reportText,
  settings: settingsText,
  signIn: signInText,
  simulator: simulatorText,
};

export type Namespace = keyof typeof TEXT_BY_NAMESPACE;
export const NAMESPACES = Object.keys(TEXT_BY_NAMESPACE) as Namespace[];

export type EnglishResources = { [Name in Namespace]: (typeof TEXT_BY_NAMESPACE)[Name]['en'] };

/** Each key under a namespace's `notifications`, such as `alerts:notifications.raised`. */
export type NotificationTemplate = {
  [Name in Namespace]: EnglishResources[Name] extends { notifications: infer Templates }
    ? `${Name}:notifications.${keyof Templates & string}`
    : never;
}[Namespace];

function selectLanguage(language: Language): Record<string, TextTree> {
  return Object.fromEntries(NAMESPACES.map((name) => [name, TEXT_BY_NAMESPACE[name][language]]));
}

/** In the shape of i18next's `resources` option. */
export const TEXT_RESOURCES = { en: selectLanguage('en'), hi: selectLanguage('hi') };
