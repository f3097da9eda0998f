import { LANGUAGES } from '@app/core/text/define-text.ts';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpBrowser } from '../../support/browser.ts';
import { auditScreen } from './audit.ts';
import {
  visitChallenges,
  visitLockScreen,
  visitReportTabs,
  visitScenarioComparison,
} from './state-visits.ts';
import { createTours, type Tour } from './tours.ts';
import { visitRoutes, visitSharedStates, visitSignIn, type Visits } from './visits.ts';

const ALL_ROUTES_TIMEOUT_MS = 600_000;

const environment = setUpBrowser({ settings: { ROLE: 'api' } });
let tours: Tour[];

beforeAll(async () => {
  tours = await createTours(environment);
});

async function collectViolations(visits: Visits): Promise<string[]> {
  const violations = [];
  for await (const { page, name } of visits) {
    for (const violation of await auditScreen(page)) violations.push(`${name}: ${violation}`);
  }
  return violations;
}

describe.each(LANGUAGES)('in %s at 320 points, light and dark', (language) => {
  const options = { language, width: 320 };

  test('the sign-in screens have no violation', async () => {
    expect(await collectViolations(visitSignIn(environment, options))).toEqual([]);
  });

  test('no other route has a violation', { timeout: ALL_ROUTES_TIMEOUT_MS }, async () => {
    expect(await collectViolations(visitRoutes(environment, options, tours))).toEqual([]);
  });

  test('the dialog, error and offline states have no violation', async () => {
    expect(await collectViolations(visitSharedStates(environment, options))).toEqual([]);
  });

  test.each([
    { state: "the bureau's challenge", visitState: visitChallenges },
    { state: 'the lock screen', visitState: visitLockScreen },
    { state: 'the scenario comparison', visitState: visitScenarioComparison },
    { state: 'each other tab of the report', visitState: visitReportTabs },
  ])('$state has no violation', async ({ visitState }) => {
    await environment.resetRateLimits();
    expect(await collectViolations(visitState(environment, options))).toEqual([]);
  });
});
