import type { Invoice, InvoiceLine } from '@pet-clinic/contracts/invoices';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { drawInvoice } from './draw-invoice';
import { fontRuns } from './font-runs';
import { pdfPages } from '../../../testing/pdf-text';

const SELLER = { name: 'Test Seller', address: '1 Test Road, Pune', gstin: '27TESTS0000T1Z0' };

async function pagesOf(lines: InvoiceLine[], fields: Partial<Invoice> = {}) {
  const invoice = {
    number: '2026-27/000042',
    sourceType: 'order',
    status: 'paid',
    issuedAt: '2027-03-01T19:00:00.000Z',
    lines,
    totalPaise: lines.reduce((sum, line) => sum + line.amountPaise, 0),
    ...fields,
  } as Invoice;
  return pdfPages(await drawInvoice(invoice, SELLER));
}

const line = (desc: string, amountPaise = 100, qty = 1) => ({ desc, qty, amountPaise });

test('it names the seller and the owner, dates in India, and totals with discount and delivery', async () => {
  const lines = [line('Kibble', 12_345_650, 2), line('Member discount', -1_000), line('Delivery', 4_900)];
  expect(await pagesOf(lines, { billedTo: 'Asha Rao', status: 'refunded', paidVia: 'app' })).toEqual([
    [
      'Test Seller Invoice 1 Test Road, Pune No. 2026-27/000042 GSTIN 27TESTS0000T1Z0 2 Mar 2027',
      'Billed to Status Asha Rao Refunded Shop order',
      'Description Qty Amount Kibble 2 ₹1,23,456.50',
      'Subtotal ₹1,23,456.50 Member discount −₹10 Delivery ₹49 Total ₹1,23,495.50 Prices include tax.',
      'Invoice 2026-27/000042 Page 1 of 1',
    ].join(' '),
  ]);
});

test.each(['कि', 'কি', 'ਕਿ', 'કિ', 'କେ', 'கே', 'കേ'])(
  'in %s the vowel sign goes before its letter',
  (text) => {
    const [{ font }] = fontRuns(text, 400) as [ReturnType<typeof fontRuns>[number]];
    expect(font.layout(text).glyphs[0]?.codePoints).toEqual([text.codePointAt(1)]);
  },
);

test('names in nine Indian scripts print beside Latin, emoji are left out, and the unknown is a box', async () => {
  const names = ['लक्ष्मी', 'অমল', 'ਅਮਨ', 'કમલ', 'କମଳ', 'கமல', 'కమల', 'ಕಮಲ', 'കമല'];
  const lines = [...names.map((name) => line(`Bath for ${name} (A1)`)), line('José 👨‍👩‍👧 ❤️ 猫 <b>™')];
  const [page = ''] = await pagesOf(lines, { billedTo: 'कमला Rao' });
  for (const name of [...names, 'कमला Rao']) expect(page.replace(/ /g, '')).toContain(name.replace(' ', ''));
  expect(page).toContain('José □ <b>™');
});

test('long lines wrap, and a long invoice runs over pages with its titles on each and loses nothing', async () => {
  const descs = Array.from({ length: 60 }, (_, index) => `Item ${index} ${'with many words '.repeat(9)}ends`);
  const pages = await pagesOf([...descs.map((desc) => line(desc)), line('W'.repeat(200))]);
  expect(pages.length).toBeGreaterThan(3);
  pages.forEach((page, index) => {
    expect(page).toContain('Description Qty Amount');
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  });
  for (const desc of descs) expect(pages.join()).toContain(desc);
  expect(pages.join().match(/W/g)).toHaveLength(200);
  expect(pages.at(-1)).toContain('Total ₹61');
});

test('no text can fail it or run off the page', async () => {
  const indian = fc.integer({ min: 0, max: 8 }).chain((script) => {
    const letter = fc.nat(127).map((offset) => String.fromCodePoint(0x900 + script * 128 + offset));
    return fc.string({
      unit: fc.oneof({ arbitrary: letter, weight: 6 }, fc.constantFrom('\u200d', ' ', 'a')),
    });
  });
  const text = fc.oneof(
    indian,
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme', size: 'medium' }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(text, { minLength: 20, maxLength: 20 }), async (texts) => {
      const pages = await pagesOf(
        texts.map((desc) => line(desc)),
        { billedTo: texts[0] },
      );
      expect(pages.at(-1)).toContain('Total ₹20');
    }),
    { seed: 7, numRuns: 8 },
  );
});
