import { CONSOLE_PATH, SIGN_IN_CALLBACK_PATH } from '@app/core/api/staff.ts';
import { createBrowserRouter, Navigate } from 'react-router';
import {
  DeliveryQueuePage,
  LenderEventQueuePage,
} from './features/applications/application-queue-pages.tsx';
import { LenderEventPage } from './features/applications/lender-event-page.tsx';
import { ComplaintPage } from './features/complaints/complaint-page.tsx';
import { ComplaintQueuePage } from './features/complaints/complaint-queue-page.tsx';
import { DisputePage } from './features/disputes/dispute-page.tsx';
import {
  DisputesToFilePage,
  DisputesWithBureauPage,
} from './features/disputes/dispute-queue-pages.tsx';
import { DocumentPage } from './features/documents/document-page.tsx';
import { DocumentQueuePage } from './features/documents/document-queue-page.tsx';
import { EditLenderPage, NewLenderPage } from './features/lenders/lender-form-pages.tsx';
import { LenderPage } from './features/lenders/lender-page.tsx';
import { LendersPage } from './features/lenders/lenders-page.tsx';
import { RuleTrialPage } from './features/lenders/rule-trial-page.tsx';
import { BorrowerPage } from './features/profile/borrower-page.tsx';
import { OverviewPage } from './features/queues/overview-page.tsx';
import { AuditLogPage } from './features/staff/audit-log-page.tsx';
import { MembersPage } from './features/staff/members-page.tsx';
import { SignInCallbackPage } from './features/staff/sign-in-page.tsx';
import { Layout } from './layout.tsx';

export const router = createBrowserRouter(
  [
    { path: SIGN_IN_CALLBACK_PATH.slice(CONSOLE_PATH.length), Component: SignInCallbackPage },
    {
      Component: Layout,
      children: [
        { index: true, Component: OverviewPage },
        { path: 'documents', Component: DocumentQueuePage },
        { path: 'documents/:recordId', Component: DocumentPage },
        { path: 'disputes-to-file', Component: DisputesToFilePage },
        { path: 'disputes-with-bureau', Component: DisputesWithBureauPage },
        { path: 'disputes/:recordId', Component: DisputePage },
        { path: 'complaints', Component: ComplaintQueuePage },
        { path: 'complaints/:recordId', Component: ComplaintPage },
        { path: 'deliveries', Component: DeliveryQueuePage },
        { path: 'lender-events', Component: LenderEventQueuePage },
        { path: 'lender-events/:recordId', Component: LenderEventPage },
        { path: 'borrowers/:borrowerId', Component: BorrowerPage },
        { path: 'lenders', Component: LendersPage },
        { path: 'lenders/:lenderId', Component: LenderPage },
        { path: 'lenders/:lenderId/edit', Component: EditLenderPage },
        { path: 'new-lender', Component: NewLenderPage },
        { path: 'rule-trial', Component: RuleTrialPage },
        { path: 'staff', Component: MembersPage },
        { path: 'audit-log', Component: AuditLogPage },
        { path: '*', element: <Navigate to="/" replace /> },
      ],
    },
  ],
  { basename: CONSOLE_PATH },
);
