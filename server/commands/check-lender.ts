// Runs a lender's test endpoint through docs/lender-protocol.md.
import { lenderSecretSchema } from '@app/core/offers/catalogue.ts';
import { z } from 'zod';
import { listProtocolChecks } from './check-lender/checks.ts';

const argumentsSchema = z.object({
  URL: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }),
  SECRET: z.string('is missing').pipe(lenderSecretSchema),
});

async function runChecks(endpointUrl: string, secret: string): Promise<boolean> {
  const checks = listProtocolChecks({ endpointUrl, secrets: [secret] });
  let failureCount = 0;
  for (const { name, findProblem } of checks) {
    const problem = await findProblem();
    if (problem !== null) failureCount += 1;
    console.log(problem === null ? `PASS ${name}` : `FAIL ${name}: ${problem}`);
  }
  console.log(`${checks.length - failureCount} of ${checks.length} checks passed`);
  return failureCount === 0;
}

const [url, secret] = process.argv.slice(2);
const parsed = argumentsSchema.safeParse({ URL: url, SECRET: secret });
if (parsed.success) {
  process.exitCode = (await runChecks(parsed.data.URL, parsed.data.SECRET)) ? 0 : 1;
} else {
  for (const { path, message } of parsed.error.issues)
    console.error(`${path.join('.')} ${message}`);
  console.error('Usage: npm run lender:check -- URL SECRET');
  process.exitCode = 2;
}
