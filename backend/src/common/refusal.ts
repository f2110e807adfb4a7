/** An answer other than success. Its message is fit to show an owner, and `details` join the reply. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export const notFound = (thing: string): Refusal =>
  new Refusal(404, 'not_found', `We could not find that ${thing}.`);

export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);

export const limitReached = (message: string): Refusal => new Refusal(422, 'limit_reached', message);

const MAX_REPORTED_FIELDS = 20;

/** Takes `{field: message}`, or a list of such pairs. The first message of each field is kept. */
export function invalid(problems: Record<string, string> | [field: string, message: string][]): Refusal {
  const pairs = (Array.isArray(problems) ? problems : Object.entries(problems)).slice(0, MAX_REPORTED_FIELDS);
  const fields = Object.fromEntries(
    pairs.filter(([field], index) => pairs.findIndex(([name]) => name === field) === index),
  );
  return new Refusal(422, 'invalid', pairs[0]?.[1] ?? 'Check what you entered.', { fields });
}

export function tooMany(code: string, message: string, waitMs: number): Refusal {
  return new Refusal(429, code, message, { retryAfterSeconds: Math.max(1, Math.ceil(waitMs / 1000)) });
}
