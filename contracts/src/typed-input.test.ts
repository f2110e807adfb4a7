import { expect, it } from 'vitest';

import { choice, clearable, digitGroup, paragraph, requiredLine } from './typed-input';

const name = requiredLine('Name', 8);
const code = digitGroup(6, 'Enter 6 digits.');
const species = choice('Species', ['dog', 'cat']);

it('tidies what people type without changing its meaning', () => {
  expect(name.parse('  Mr \n  Bo  ')).toBe('Mr Bo');
  expect(name.parse('Zoe\u0308')).toBe('Zoë');
  expect(name.parse('मोती 🐕')).toBe('मोती 🐕');
  expect(paragraph('Notes', 20).parse(' Shy\r\nBites ')).toBe('Shy\nBites');
  expect(code.parse(' ०१२-３４５ ')).toBe('012345');
  expect(species.parse(' DOG ')).toBe('dog');
  const type = choice('Type', ['xray', 'blood_report']);
  expect(['X-ray', 'Blood report'].map((typed) => type.parse(typed))).toEqual(['xray', 'blood_report']);
  expect([' ', null, 'Bo'].map((typed) => clearable(name).parse(typed))).toEqual([null, null, 'Bo']);
});

it('names the cause of a refusal', () => {
  for (const [schema, typed, message] of [
    [name, ' \u200b ', 'Name is required.'],
    [name, 'Maximilian', 'Name can be at most 8 characters.'],
    [name, 'Bo\u0000', 'Name has characters that cannot be saved.'],
    [name, 'Bo\ud83d', 'Name has characters that cannot be saved.'],
    [code, '12345', 'Enter 6 digits.'],
    [species, 'fish', 'Species must be one of: dog, cat.'],
  ] as const) {
    expect(schema.safeParse(typed).error?.issues[0]?.message).toBe(message);
  }
});
