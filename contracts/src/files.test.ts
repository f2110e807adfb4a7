import fc from 'fast-check';
import { expect, test } from 'vitest';

import { uploadTypeOf } from './file-kinds';
import { safeFileName } from './file-names';

test('a file is known by its first bytes', () => {
  const starts = [
    '%PDF-1.7',
    '\x89PNG\r\n',
    '\xff\xd8\xff\xe1',
    '\0\0\0\x18ftypheic',
    '\0\0\0\x18ftypmp42',
    ' %PDF',
    '',
  ];
  expect(starts.map((start) => uploadTypeOf(Buffer.from(start, 'latin1')))).toEqual([
    'application/pdf',
    'image/png',
    'image/jpeg',
    'image/jpeg',
    undefined,
    undefined,
    undefined,
  ]);
});

test('a shared file keeps the words of its title', () => {
  expect(safeFileName('../रक्त जाँच: 12/03', 'application/pdf')).toBe('रक्त जाँच 12 03.pdf');
  expect(safeFileName('???', 'image/png')).toBe('file.png');
});

test('any title gives one short name with one extension', () => {
  const titles = fc.oneof(fc.string(), fc.string({ unit: 'grapheme', minLength: 100, maxLength: 200 }));
  fc.assert(
    fc.property(titles, (title) => {
      const name = safeFileName(title, 'image/jpeg');
      expect(name).toMatch(/^[^./\\:*?"<>|%#\p{Cc}]+\.jpg$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
