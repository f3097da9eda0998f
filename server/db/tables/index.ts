import type { AlertsTables } from './alerts.ts';
import type { ApplicationsTables } from './applications.ts';
import type { ClosedLoansTables } from './closed-loans.ts';
import type { ComplaintsTables } from './complaints.ts';
import type { ConsentsTables } from './consents.ts';
import type { DisputesTables } from './disputes.ts';
import type { DocumentsTables } from './documents.ts';
import type { LendersTables } from './lenders.ts';
import type { NotificationsTables } from './notifications.ts';
import type { OffersTables } from './offers.ts';
import type { PlanTables } from './plan.ts';
import type { PrivacyTables } from './privacy.ts';
import type { ProfileTables } from './profile.ts';
import type { ReportTables } from './report.ts';
import type { SignInTables } from './sign-in.ts';
import type { StaffTables } from './staff.ts';

export interface Tables
  extends
    SignInTables,
    NotificationsTables,
    ConsentsTables,
    ProfileTables,
    StaffTables,
    LendersTables,
    DocumentsTables,
    ReportTables,
    OffersTables,
    ApplicationsTables,
    ComplaintsTables,
    DisputesTables,
    ClosedLoansTables,
    AlertsTables,
    PlanTables,
    PrivacyTables {}
