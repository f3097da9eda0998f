import { planApi } from '@app/core/api/plan.ts';
import type { ApiClient } from '@app/dev/borrowers/api-client.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import {
  PERSONA_MONTH_COUNT,
  PERSONAS,
  type PersonaName,
} from '@app/dev/stand-ins/bureau/personas.ts';
import { TEST_START_TIME, type TestEnvironment } from '../../support/environment.ts';

/** Registers a new borrower with the last `reportCount` reports of a persona, ending at the start time. */
export async function registerPersona(
  environment: TestEnvironment,
  name: PersonaName,
  reportCount = 1,
) {
  const { pan: _pan, ...profile } = PERSONAS[name].profile;
  environment.clock.setTime(TEST_START_TIME);
  environment.clock.advanceMonths(1 - reportCount);
  const borrower = await registerBorrower(environment, profile);
  environment.bureau.setPersona(borrower.profile.pan, name, PERSONA_MONTH_COUNT - reportCount);
  await checkScore(environment, borrower);
  for (let index = 1; index < reportCount; index++) {
    environment.clock.advanceMonths(1);
    await checkScore(environment, borrower);
  }
  return borrower;
}

export async function getPlan(borrower: ApiClient) {
  const { plan } = await borrower.call(planApi.getPlan);
  if (!plan) throw new Error('GET /v1/plan returned no plan');
  return plan;
}
