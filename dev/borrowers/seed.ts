import { DOCUMENT_KINDS } from '@app/core/api/documents.ts';
import { notificationsApi } from '@app/core/api/notifications.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import type { Environment } from '../environment.ts';
import { PERSONA_MONTH_COUNT, PERSONAS, type Persona } from '../stand-ins/bureau/personas.ts';
import { openStateFile } from '../state-file.ts';
import { uploadDocuments } from './steps/documents.ts';
import { checkScore } from './steps/report.ts';
import { registerBorrower } from './steps/sign-in.ts';

async function replayMonthlyVisit(
  environment: Environment,
  persona: Persona,
  isCurrentMonth: boolean,
): Promise<void> {
  const borrower = await registerBorrower(environment, {
    ...persona.profile,
    mobile: persona.mobile,
  });
  await checkScore(environment, borrower, persona.details);
  if (isCurrentMonth) {
    await uploadDocuments(borrower, DOCUMENT_KINDS);
  } else {
    await borrower.call(notificationsApi.markNotificationsRead, {
      body: { fromId: 1, toId: Number.MAX_SAFE_INTEGER },
    });
  }
  await borrower.call(signInApi.signOut);
}

/** Builds each sample borrower's history through the API, once. It resumes if interrupted. */
export async function seedSampleBorrowers(environment: Environment): Promise<void> {
  const { clock, inbox, stateDirectory } = environment;
  const progress = openStateFile(stateDirectory, 'seed', () => ({ seededMonthCount: 0 }));
  while (progress.state.seededMonthCount < PERSONA_MONTH_COUNT) {
    const monthsAgo = PERSONA_MONTH_COUNT - 1 - progress.state.seededMonthCount;
    clock.setTime(new Date());
    clock.advanceMonths(-monthsAgo);
    await environment.resetRateLimits();
    await Promise.all(
      Object.values(PERSONAS).map((persona) =>
        replayMonthlyVisit(environment, persona, monthsAgo === 0),
      ),
    );
    progress.state.seededMonthCount += 1;
    progress.save();
  }
  await environment.resetRateLimits();
  inbox.messages = [];
}
