// Lists every route of phone/app, each with a borrower whose session and data it needs.
import { globSync } from 'node:fs';
import { join } from 'node:path';
import { runFullJourney } from '@app/dev/borrowers/full-journey.ts';
import { uploadDocuments } from '@app/dev/borrowers/steps/documents.ts';
import { requestDeletion } from '@app/dev/borrowers/steps/privacy.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { generateMobile, registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { signInStaff } from '@app/dev/borrowers/steps/staff.ts';
import { REPOSITORY_DIRECTORY } from '@app/dev/paths.ts';
import { PERSONAS } from '@app/dev/stand-ins/bureau/personas.ts';
import type { BrowserEnvironment } from '../../support/browser.ts';

export interface Tour {
  name: string;
  mobile: string;
  paths: string[];
}

const ROUTE_FILES = globSync('**/*.tsx', {
  cwd: join(REPOSITORY_DIRECTORY, 'phone/app'),
  exclude: ['**/_layout.tsx'],
});

/** Turns `(signed-in)/offers/[offerId]/index.tsx` into `/offers/[offerId]`. */
function getRoutePattern(routeFile: string): string {
  const segments = routeFile.replace(/\.tsx$/, '').split('/');
  return `/${segments.filter((segment) => !/^(\(.*\)|index)$/.test(segment)).join('/')}`;
}

/** Replaces a route that needs a particular record, or has a layout for each state of one. */
const PATTERN_VARIANTS: Record<string, string[]> = {
  '/applications/[applicationId]': [
    '/applications/[applicationId]',
    '/applications/[disbursedApplicationId]',
    '/applications/[rejectedApplicationId]',
  ],
  '/applications/[applicationId]/schedule': ['/applications/[disbursedApplicationId]/schedule'],
  '/check-score': [], // Closes itself once there is a score, so it is in EMPTY_STATE_PATHS.
  '/disputes/[disputeId]': ['/disputes/[disputeId]', '/disputes/[rejectedDisputeId]'],
  '/disputes/new': ['/disputes/new?accountId=[accountId]'],
};

/** The routes that redirect a signed-in borrower. Every other route opens with the full journey. */
const ENTRY_PATHS = ['/welcome', '/code', '/pan-check', '/profile-setup', '/deletion-pending'];
const SIGNED_IN_PATTERNS = ROUTE_FILES.map(getRoutePattern)
  .filter((pattern) => !ENTRY_PATHS.includes(pattern))
  .toSorted()
  .flatMap((pattern) => PATTERN_VARIANTS[pattern] ?? pattern);

const EMPTY_STATE_PATHS = [
  '/',
  '/alerts',
  '/applications',
  '/check-score',
  '/closed-loans',
  '/disputes',
  '/documents',
  '/email',
  '/notifications',
  '/offers',
  '/plan',
];

export const LONG_PROFILE = {
  fullName: 'Venkatalakshmi Subramaniam Krishnamurthy',
  employerName: 'Sample Infrastructure and Engineering Services Private Limited',
};

function fillPattern(pattern: string, recordIds: Record<string, string>): string {
  return pattern.replaceAll(/\[(\w+)\]/g, (_, name) => {
    const id = recordIds[name];
    if (!id) throw new Error(`runFullJourney returned no ${name} for the route ${pattern}`);
    return id;
  });
}

export async function createTours(environment: BrowserEnvironment): Promise<Tour[]> {
  const startTime = environment.clock.now();
  environment.clock.advanceDays(-91);
  const idleBorrower = await registerBorrower(environment);
  environment.clock.setTime(startTime);

  const staff = await signInStaff(environment);
  const { borrower, recordIds } = await runFullJourney(environment, staff, {
    profile: LONG_PROFILE,
  });
  await environment.resetRateLimits();
  const newBorrower = await registerBorrower(environment);
  const deletingBorrower = await registerBorrower(environment);
  await environment.resetRateLimits();
  await requestDeletion(environment, deletingBorrower);
  const defaultedBorrower = await registerBorrower(environment, PERSONAS.defaulted.profile);
  await uploadDocuments(defaultedBorrower);
  const { report } = await checkScore(environment, defaultedBorrower);
  const overdueAccount = report.accounts.find(({ overdueAmount }) => overdueAmount);

  return [
    {
      name: 'full',
      mobile: borrower.mobile,
      paths: SIGNED_IN_PATTERNS.map((pattern) => fillPattern(pattern, recordIds)),
    },
    {
      name: 'defaulted',
      mobile: defaultedBorrower.mobile,
      paths: ['/offers', '/plan', '/plan/budget', `/report/accounts/${overdueAccount?.id}`],
    },
    { name: 'empty', mobile: newBorrower.mobile, paths: EMPTY_STATE_PATHS },
    { name: 'unregistered', mobile: generateMobile(), paths: ['/profile-setup'] },
    { name: 'idle', mobile: idleBorrower.mobile, paths: ['/pan-check'] },
    { name: 'deleting', mobile: deletingBorrower.mobile, paths: ['/deletion-pending'] },
  ];
}
