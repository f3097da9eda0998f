import { infrastructureMigration } from './001-infrastructure.ts';
import { signInMigration } from './002-sign-in.ts';
import { notificationsMigration } from './003-notifications.ts';
import { consentsMigration } from './004-consents.ts';
import { profileMigration } from './005-profile.ts';
import { staffMigration } from './006-staff.ts';
import { lendersMigration } from './007-lenders.ts';
import { documentsMigration } from './008-documents.ts';
import { reportMigration } from './009-report.ts';
import { offersMigration } from './010-offers.ts';
import { applicationsMigration } from './011-applications.ts';
import { complaintsMigration } from './012-complaints.ts';
import { disputesMigration } from './013-disputes.ts';
import { closedLoansMigration } from './014-closed-loans.ts';
import { alertsMigration } from './015-alerts.ts';
import { planMigration } from './016-plan.ts';
import { privacyMigration } from './017-privacy.ts';
import { consoleIndexesMigration } from './018-console-indexes.ts';
import { agreementCompressionMigration } from './019-agreement-compression.ts';

/** The SQL of each migration, applied in the order of the names. A released one never changes. */
export const MIGRATIONS: Record<string, string> = {
  '001-infrastructure': infrastructureMigration,
  '002-sign-in': signInMigration,
  '003-notifications': notificationsMigration,
  '004-consents': consentsMigration,
  '005-profile': profileMigration,
  '006-staff': staffMigration,
  '007-lenders': lendersMigration,
  '008-documents': documentsMigration,
  '009-report': reportMigration,
  '010-offers': offersMigration,
  '011-applications': applicationsMigration,
  '012-complaints': complaintsMigration,
  '013-disputes': disputesMigration,
  '014-closed-loans': closedLoansMigration,
  '015-alerts': alertsMigration,
  '016-plan': planMigration,
  '017-privacy': privacyMigration,
  '018-console-indexes': consoleIndexesMigration,
  '019-agreement-compression': agreementCompressionMigration,
};
