import * as z from 'zod';

const KINDS: Record<string, string> = {
  object: 'a JSON object',
  record: 'a JSON object',
  array: 'a list',
  boolean: 'true or false',
  int: 'a whole number',
  number: 'a number',
  string: 'text',
};

function plainMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'invalid_type') return `Give this as ${KINDS[issue.expected] ?? issue.expected}.`;
  if (issue.code === 'too_big') return `The limit for this is ${issue.maximum}.`;
  if (issue.code === 'too_small') return `The least for this is ${issue.minimum}.`;
  return 'Check this value.';
}

/** Words every problem that its schema gives no message for, since an owner may be shown any of them. */
export function wordProblemsPlainly(): void {
  z.config({ customError: plainMessage });
}
