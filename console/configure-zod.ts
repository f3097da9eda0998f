// Imported before any schema is built.
import { z } from 'zod';

function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined || issue.input === '') return 'required';
  if (issue.code === 'too_small') return `Enter at least ${issue.minimum}`;
  if (issue.code === 'too_big')
    return issue.origin === 'string' ? 'too-long' : `Enter at most ${issue.maximum}`;
  return undefined;
}

// The content security policy forbids the `new Function` with which zod compiles its parsers.
z.config({ jitless: true, customError: describeIssue });
