import assert from 'node:assert';
import { alertsApi } from '@app/core/api/alerts.ts';
import { closedLoansApi } from '@app/core/api/closed-loans.ts';
import { disputesApi } from '@app/core/api/disputes.ts';
import { planApi } from '@app/core/api/plan.ts';
import type { ReportSnapshot } from '@app/core/api/report.ts';
import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import { buildCard, buildLoan } from '../../stand-ins/bureau/report-builders.ts';
import { checkScore, SAMPLE_BUREAU_DETAILS } from '../steps/report.ts';
import type { JourneyState } from './state.ts';

export type CreditRecordIds = Record<
  | 'accountId'
  | 'enquiryId'
  | 'alertId'
  | 'claimId'
  | 'stepId'
  | 'disputeId'
  | 'proofId'
  | 'rejectedDisputeId',
  string
>;

/** Pulls a baseline a month ago, then today's report, which has a new enquiry and a new loan. */
async function pullTwoReports({ environment, borrower }: JourneyState): Promise<ReportSnapshot> {
  const { bureau, clock } = environment;
  const { pan } = borrower.profile;
  const details = {
    ...SAMPLE_BUREAU_DETAILS,
    email: borrower.account.email ?? SAMPLE_BUREAU_DETAILS.email,
  };
  const startTime = clock.now();
  clock.advanceMonths(-1);
  const accounts = [
    buildCard(clock.getToday(), { balance: 45_000, creditLimit: 50_000 }),
    buildLoan(clock.getToday()),
  ];
  bureau.setReport(pan, { score: 780, accounts, enquiries: [] });
  await checkScore(environment, borrower, details);

  clock.setTime(startTime);
  bureau.plantEnquiry(pan);
  bureau.plantAccount(pan);
  return checkScore(environment, borrower, details);
}

async function raiseDispute(
  { borrower, freeText }: JourneyState,
  accountId: string,
): Promise<string> {
  const { id } = await borrower.call(disputesApi.raiseDispute, {
    body: { item: { kind: 'account', id: accountId }, reason: 'other', note: freeText },
  });
  return id;
}

async function attachProof(
  { borrower, staff, documentBytes }: JourneyState,
  disputeId: string,
): Promise<string> {
  await borrower.call(disputesApi.uploadProof, { params: { disputeId }, bytes: documentBytes });
  const params = { recordId: disputeId };
  const [proof] = (await staff.call(staffRecordsApi.openDispute, { params })).proofs;
  assert(proof, `Dispute ${disputeId} lists no proof after an upload`);
  await staff.call(staffRecordsApi.viewDisputeProof, { params: { ...params, proofId: proof.id } });
  return proof.id;
}

async function rejectDispute(
  { environment, staff, freeText }: JourneyState,
  recordId: string,
): Promise<void> {
  const params = { recordId };
  const today = environment.clock.getToday();
  await staff.call(staffRecordsApi.recordDisputeFiling, {
    params,
    body: { expectedVersion: 1, receivedOn: today },
  });
  await staff.call(staffRecordsApi.rejectDispute, {
    params,
    body: { expectedVersion: 2, closedOn: today, rejectReason: freeText },
  });
}

export async function exerciseCreditFeatures(state: JourneyState): Promise<CreditRecordIds> {
  const { borrower, environment } = state;
  const { report } = await pullTwoReports(state);
  const { alerts } = await borrower.call(alertsApi.listAlerts);
  const card = report.accounts.find(({ creditLimit }) => creditLimit !== null);
  const [loan, otherLoan] = report.accounts.filter((account) => account !== card);
  const [enquiry] = report.enquiries;
  const alert = alerts.find(({ kind }) => kind === 'new-enquiry');
  assert(card && loan && otherLoan && enquiry && alert, 'Expected 3 accounts and an enquiry alert');

  await borrower.call(alertsApi.answerAlert, {
    params: { alertId: alert.id },
    body: { status: 'dismissed' },
  });
  await borrower.call(alertsApi.markItem, { params: { itemId: card.id }, body: { isMine: true } });
  const claim = await borrower.call(closedLoansApi.addClaim, {
    body: { source: 'report', accountId: loan.id, closedOn: environment.clock.getToday() },
  });
  const disputeId = await raiseDispute(state, loan.id);
  const proofId = await attachProof(state, disputeId);
  const rejectedDisputeId = await raiseDispute(state, otherLoan.id);
  await rejectDispute(state, rejectedDisputeId);

  const { plan } = await borrower.call(planApi.getPlan);
  const stepId = plan?.steps.find(({ id }) => id.includes(card.id))?.id;
  assert(stepId, 'Expected a plan step for the card that is near its limit');
  await borrower.call(planApi.updateStep, { params: { stepId }, body: { status: 'done' } });

  return {
    accountId: card.id,
    enquiryId: enquiry.id,
    alertId: alert.id,
    claimId: claim.id,
    stepId,
    disputeId,
    proofId,
    rejectedDisputeId,
  };
}
