import { countMonthsBetween, type Day } from '@app/core/calendar.ts';
import type { BureauAccount, BureauEnquiry, ReportIdentity } from '@app/core/credit/report.ts';
import type { Challenge } from './challenges.ts';
import type { CreditFile } from './credit-file.ts';
import { generateCreditFile } from './generated-file.ts';
import { PERSONA_FILE_BUILDERS } from './persona-files.ts';
import { findPersonaName, type PersonaName } from './personas.ts';
import type { IssuedReport } from './write-report.ts';

export interface PanRecord {
  startedOn: Day;
  personaName?: PersonaName;
  overrides: Partial<CreditFile>;
  plantedAccounts: BureauAccount[];
  plantedEnquiries: BureauEnquiry[];
  orderCount: number;
}

/** One ClientKey and its latest order. */
export interface Enrolment {
  pan: string;
  mobile: string;
  identity: ReportIdentity;
  orderedOn: Day;
  controlNumber: string;
  /** Null once the borrower is authenticated. */
  challenge: Challenge | null;
}

export interface BureauState {
  recordsByPan: Record<string, PanRecord>;
  enrolmentsByClientKey: Record<string, Enrolment>;
}

export function ensurePanRecord(state: BureauState, pan: string, today: Day): PanRecord {
  return (state.recordsByPan[pan] ??= {
    startedOn: today,
    personaName: findPersonaName(pan),
    overrides: {},
    plantedAccounts: [],
    plantedEnquiries: [],
    orderCount: 0,
  });
}

export function issueReport(
  record: PanRecord,
  enrolment: Enrolment,
  generatedAccountCount: number,
): IssuedReport {
  const { pan, identity, orderedOn, controlNumber } = enrolment;
  const timeline = {
    startedOn: record.startedOn,
    today: orderedOn,
    monthIndex: Math.max(countMonthsBetween(record.startedOn, orderedOn), 0),
    identity,
  };
  const baseFile = record.personaName
    ? PERSONA_FILE_BUILDERS[record.personaName](timeline)
    : generateCreditFile(pan, generatedAccountCount, timeline);
  const file = { ...baseFile, ...record.overrides };
  return {
    pan,
    ...file,
    accounts: [...file.accounts, ...record.plantedAccounts],
    enquiries: [...file.enquiries, ...record.plantedEnquiries],
    identity: { ...identity, ...file.identity },
    controlNumber,
    createdOn: orderedOn,
  };
}
