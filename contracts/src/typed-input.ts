import * as z from 'zod';

const DEVANAGARI_ZERO = 0x0966;

/** Rewrites Devanagari and full-width digits as 0-9. */
export function asciiDigits(typed: string): string {
  return typed.normalize('NFKC').replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

// Control characters and halves of surrogate pairs can be neither stored nor shown.
const isPrintable = (text: string): boolean => !/(?![\t\n\r])[\p{Cc}\p{Cs}]/u.test(text);
const hasVisibleCharacter = (text: string): boolean => /[^\s\p{Cf}]/u.test(text);

function boundedText(label: string, maxLength: number, tidy: (text: string) => string): z.ZodString {
  return z
    .string({ error: `${label} is required.` })
    .overwrite((text) => tidy(text.normalize('NFC')).trim())
    .max(maxLength, `${label} can be at most ${maxLength} characters.`)
    .refine(isPrintable, `${label} has characters that cannot be saved.`);
}

/** One line of text that may be empty. Runs of white space become one space. */
export function optionalLine(label: string, maxLength: number): z.ZodString {
  return boundedText(label, maxLength, (text) => text.replace(/\s+/g, ' '));
}

export function requiredLine(label: string, maxLength: number): z.ZodString {
  return optionalLine(label, maxLength).refine(hasVisibleCharacter, `${label} is required.`);
}

/** Text that keeps its line breaks and may be empty. */
export function paragraph(label: string, maxLength: number): z.ZodString {
  return boundedText(label, maxLength, (text) => text.replace(/\r\n?/g, '\n'));
}

/** A fixed count of digits, such as a code or pincode, typed with any spaces or dashes. */
export function digitGroup(length: number, message: string): z.ZodString {
  return z
    .string({ error: message })
    .overwrite((typed) => asciiDigits(typed).replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
    .regex(new RegExp(`^\\d{${length}}$`), message);
}

const joined = (words: string): string => words.toLowerCase().replace(/[\s_\p{Pd}]/gu, '');

/** One of a list of lower-case names, in any letter case or spacing, or by one of `otherNames`. */
export function choice<const Option extends string>(
  label: string,
  options: readonly Option[],
  otherNames?: ReadonlyMap<string, Option>,
): z.ZodType<Option, string> {
  const message = `${label} must be one of: ${options.join(', ')}.`;
  const names = [...options.map((option) => [option, option] as const), ...(otherNames ?? [])];
  const byName = new Map(names.map(([name, option]) => [joined(name), option]));
  const read = (typed: string): string => {
    const word = typeof typed === 'string' ? joined(typed) : typed;
    return byName.get(word) ?? word;
  };
  return z.preprocess(read, z.enum(options, { error: message }));
}

/** A list without its repeats. The limit comes first, so that a long list is refused unread. */
export function distinctList<Item extends z.ZodType>(
  item: Item,
  limit: number,
  tooMany: string,
): z.ZodArray<Item> {
  return z
    .array(item)
    .max(limit, tooMany)
    .overwrite((items) => [...new Set(items)]);
}

/** A field that can be cleared with `null` or with blank text. */
export function clearable<Output, Input>(
  schema: z.ZodType<Output, Input>,
): z.ZodType<Output | null, Input | null> {
  return z.preprocess(
    (typed: Input | null) => (typeof typed === 'string' && typed.trim() === '' ? null : typed),
    schema.nullable(),
  );
}
