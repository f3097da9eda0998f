import { randomInt } from 'node:crypto';
import { addMonths } from '@app/core/calendar.ts';
import type { BureauAccount, BureauEnquiry } from '@app/core/credit/report.ts';
import { createCibilClient } from '@app/server/adapters/cibil/client.ts';
import { cibilSettingsSchema } from '@app/server/adapters/cibil/settings.ts';
import type { BureauClient } from '@app/server/ports/bureau-client.ts';
import { parseSettings } from '@app/server/settings.ts';
import { openStateFile } from '../../state-file.ts';
import type { StandInOptions } from '../options.ts';
import { DEFAULT_BEHAVIOUR, type BureauBehaviour } from './behaviour.ts';
import { ensureCertificate } from './certificates.ts';
import type { CreditFile } from './credit-file.ts';
import { CREDENTIALS } from './operations.ts';
import type { PersonaName } from './personas.ts';
import { buildEnquiry, buildLoan } from './report-builders.ts';
import { createBureauApp, serveWithMutualTls } from './server.ts';
import { ensurePanRecord, type BureauState, type PanRecord } from './state.ts';

/** Saves are batched, because the file grows with the number of borrowers. */
const SAVE_DELAY_MS = 500;

export interface BureauStandIn {
  /** The real CIBIL adapter, connected to the stand-in. */
  client: BureauClient;
  /** The adapter's settings as environment variables, for a server in another process. */
  settings: Record<string, string>;
  /** Applies to every borrower. Assign to its fields. */
  behaviour: BureauBehaviour;
  setClientTimeout(timeoutMs: number): void;
  /** Restores the default behaviour and client timeout. */
  reset(): void;
  /** Fixes parts of the PAN's reports from now on, in place of earlier overrides. */
  setReport(pan: string, overrides: Partial<CreditFile>): void;
  /** Makes the current month the one with `monthIndex` in the persona's story. */
  setPersona(pan: string, personaName: PersonaName, monthIndex?: number): void;
  /** Adds an enquiry dated today to the PAN's reports. */
  plantEnquiry(pan: string, overrides?: Partial<BureauEnquiry>): BureauEnquiry;
  /** Adds a loan opened today to the PAN's reports. */
  plantAccount(pan: string, overrides?: Partial<BureauAccount>): BureauAccount;
  /** Counts the orders that the bureau accepted, whether or not their reply arrived. */
  countOrders(pan: string): number;
  /** Dates the PAN's latest order a month earlier, for a server whose clock cannot be moved. */
  backdateOrder(pan: string): void;
  /** Counts refused requests too. */
  countRequests(): number;
  listCustomers(): { pan: string; mobile: string; name: string | null }[];
  stop(): Promise<void>;
}

export async function startBureauStandIn({
  clock,
  inbox,
  stateDirectory,
}: Omit<StandInOptions, 'apiUrl'>): Promise<BureauStandIn> {
  const file = openStateFile<BureauState>(stateDirectory, 'bureau', () => ({
    recordsByPan: {},
    enrolmentsByClientKey: {},
  }));
  const { state } = file;
  const saveTimer = setTimeout(() => file.save(), SAVE_DELAY_MS).unref();
  const scheduleSave = (): void => void saveTimer.refresh();

  function editRecord(pan: string): PanRecord {
    scheduleSave();
    return ensurePanRecord(state, pan, clock.getToday());
  }

  const behaviour = { ...DEFAULT_BEHAVIOUR };
  const serverFiles = await ensureCertificate(stateDirectory, 'bureau-server');
  const clientFiles = await ensureCertificate(stateDirectory, 'bureau-client');
  const bureau = { state, behaviour, clock, inbox, requestCount: 0 };
  const app = createBureauApp(bureau, scheduleSave);
  const listener = await serveWithMutualTls(app, serverFiles, clientFiles);

  const settings = {
    ...CREDENTIALS,
    CIBIL_BASE_URL: listener.url,
    CIBIL_CA_FILE: serverFiles.certificateFile,
    CIBIL_CLIENT_CERTIFICATE_FILE: clientFiles.certificateFile,
    CIBIL_CLIENT_KEY_FILE: clientFiles.keyFile,
  };
  const clientSettings = parseSettings(cibilSettingsSchema, settings);
  const defaultTimeoutMs = clientSettings.CIBIL_TIMEOUT_MS;
  const client = createCibilClient(clientSettings);

  return {
    client,
    settings,
    behaviour,
    setClientTimeout(timeoutMs) {
      clientSettings.CIBIL_TIMEOUT_MS = timeoutMs;
    },
    reset() {
      Object.assign(behaviour, DEFAULT_BEHAVIOUR);
      clientSettings.CIBIL_TIMEOUT_MS = defaultTimeoutMs;
    },
    setReport(pan, overrides) {
      editRecord(pan).overrides = overrides;
    },
    setPersona(pan, personaName, monthIndex = 0) {
      Object.assign(editRecord(pan), {
        personaName,
        startedOn: addMonths(clock.getToday(), -monthIndex),
      });
    },
    plantEnquiry(pan, overrides) {
      const controlNumber = String(randomInt(5_000_000_000, 10_000_000_000));
      const enquiry = buildEnquiry(clock.getToday(), { controlNumber, ...overrides });
      editRecord(pan).plantedEnquiries.push(enquiry);
      return enquiry;
    },
    plantAccount(pan, overrides) {
      const today = clock.getToday();
      const last4 = String(randomInt(1000, 10_000));
      const account = {
        ...buildLoan(today, { lender: 'JUGNU SAMPLE LOANS', last4, openedOn: today }),
        ...overrides,
      };
      editRecord(pan).plantedAccounts.push(account);
      return account;
    },
    countOrders: (pan) => state.recordsByPan[pan]?.orderCount ?? 0,
    backdateOrder(pan) {
      for (const enrolment of Object.values(state.enrolmentsByClientKey)) {
        if (enrolment.pan === pan) enrolment.orderedOn = addMonths(enrolment.orderedOn, -1);
      }
      scheduleSave();
    },
    countRequests: () => bureau.requestCount,
    listCustomers: () =>
      Object.values(state.enrolmentsByClientKey).map(({ pan, mobile, identity }) => ({
        pan,
        mobile,
        name: identity.name,
      })),
    async stop() {
      await client.close();
      await listener.stop();
      clearTimeout(saveTimer);
      file.save();
    },
  };
}
