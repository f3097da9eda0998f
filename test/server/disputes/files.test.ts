import { closedLoansApi } from '@app/core/api/closed-loans.ts';
import { disputesApi, MAX_PROOF_COUNT, type LetterRecipient } from '@app/core/api/disputes.ts';
import type { DisputeReason } from '@app/core/credit/monitoring/dispute-reasons.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import { buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { deleteMonitoringData } from '@app/server/features/alerts/service.ts';
import { rejectDispute } from '@app/server/features/disputes/staff-actions.ts';
import { deleteUnusedFiles } from '@app/server/features/documents/service.ts';
import { extractText } from 'unpdf';
import { assert, describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { LOAN_LAST4, resetBeforeEach, startMonitoring } from '../../support/monitoring.ts';

const environment = setUpEnvironment();
resetBeforeEach(environment);

const PROOF_BYTES = await createSamplePdf('No-dues letter');

async function readPdfText(bytes: Uint8Array) {
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

async function raiseDispute(reason: DisputeReason = 'already-closed', note?: string) {
  const borrower = await startMonitoring(environment);
  const { id: disputeId } = await borrower.disputeLoan(reason, note);
  return {
    borrower,
    disputeId,
    async uploadProof(bytes: Uint8Array = PROOF_BYTES) {
      await borrower.call(disputesApi.uploadProof, { params: { disputeId }, bytes });
      const proof = (await borrower.getDispute(disputeId)).proofs.at(-1);
      assert(proof);
      return { disputeId, proofId: proof.id };
    },
    async readLetter(recipient: LetterRecipient) {
      const { bytes } = await borrower.call(disputesApi.downloadDisputeLetter, {
        params: { disputeId, recipient },
        query: {},
      });
      return readPdfText(bytes);
    },
  };
}
type RaisedDispute = Awaited<ReturnType<typeof raiseDispute>>;

describe('proof', () => {
  test('it lasts while the dispute is open, even after the reports are deleted', async () => {
    const { borrower, uploadProof } = await raiseDispute();
    const params = await uploadProof();

    await deleteMonitoringData(environment.context, borrower.userId);
    await deleteUnusedFiles(environment.context);

    const { bytes } = await borrower.call(disputesApi.downloadProof, { params });
    expect(await readPdfText(bytes)).toContain('No-dues letter');
  });

  test.each<[string, (dispute: RaisedDispute, proofId: string) => Promise<unknown>]>([
    [
      'the borrower removes it',
      ({ borrower, disputeId }, proofId) =>
        borrower.call(disputesApi.removeProof, { params: { disputeId, proofId } }),
    ],
    [
      'the dispute is cancelled',
      ({ borrower, disputeId }) =>
        borrower.call(disputesApi.cancelDispute, { params: { disputeId } }),
    ],
    [
      'staff close the dispute',
      ({ disputeId }) =>
        rejectDispute(environment.context, {
          disputeId,
          expectedVersion: 1,
          closedOn: '2027-01-12',
          rejectReason: 'Confirmed',
        }),
    ],
    [
      'a report shows the correction',
      ({ borrower }) =>
        borrower.pullNextMonth({
          accounts: [buildLoan('2027-02-12', { status: 'closed', balance: 0 })],
        }),
    ],
  ])('it leaves the file store when %s', async (_name, endRetention) => {
    const dispute = await raiseDispute();
    const { proofId } = await dispute.uploadProof();

    await endRetention(dispute, proofId);
    await deleteUnusedFiles(environment.context);

    expect(await environment.context.ports.fileStore.get(proofId)).toBeNull();
  });

  test('a file that is no PDF or image is refused', async () => {
    const { uploadProof } = await raiseDispute();

    await expect(uploadProof(Buffer.from('plain text'))).rejects.toThrow('file-type-unsupported');
  });

  test('a dispute holds a limited number of files', async () => {
    const { uploadProof } = await raiseDispute();
    await Promise.all(Array.from({ length: MAX_PROOF_COUNT }, () => uploadProof()));

    await expect(uploadProof()).rejects.toThrow('too-many-proofs');
  });

  test('another borrower does not find it under their own dispute', async () => {
    const { proofId } = await (await raiseDispute()).uploadProof();
    const { borrower: otherBorrower, disputeId } = await raiseDispute();

    await expect(
      otherBorrower.call(disputesApi.downloadProof, { params: { disputeId, proofId } }),
    ).rejects.toThrow('not-found');
  });
});

describe('letters', () => {
  test('the letter to the bureau has the control number, the disputed fields and the closing date', async () => {
    const { borrower, readLetter } = await raiseDispute();
    await borrower.call(closedLoansApi.addClaim, {
      body: {
        source: 'report',
        accountId: borrower.getAccountId(LOAN_LAST4),
        closedOn: '2027-01-05',
      },
    });

    const text = await readLetter('bureau');

    expect(text).toContain(`Report control number ${borrower.baseline.report.controlNumber}`);
    expect(text).toContain('Account number ends in 0932 Status Active');
    expect(text).toContain('I closed the account on 5 Jan 2027.');
  });

  test('a letter leaves the PAN out', async () => {
    const { borrower, readLetter } = await raiseDispute();

    expect(await readLetter('bureau')).not.toContain(borrower.profile.pan);
  });

  test("the borrower's note stays text", async () => {
    const note = '<b>Paid</b> {{day}} $t(title)';
    const { readLetter } = await raiseDispute('other', note);

    expect(await readLetter('bureau')).toContain(note);
  });

  test('fraud adds a letter to the lender', async () => {
    const { readLetter } = await raiseDispute('not-mine');

    expect(await readLetter('lender')).toMatch(/Grievance Redressal .*, KOEL SAMPLE FINANCE/);
  });

  test('other disputes have no letter to the lender', async () => {
    const { readLetter } = await raiseDispute('wrong-balance');

    await expect(readLetter('lender')).rejects.toThrow('not-found');
  });
});
