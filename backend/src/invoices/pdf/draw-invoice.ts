import { setImmediate as letOthersRun } from 'node:timers/promises';

import { indiaDate } from '@pet-clinic/contracts/india-time';
import { type Invoice, type InvoiceLine, sumOfLines } from '@pet-clinic/contracts/invoices';
import { rupeeText } from '@pet-clinic/contracts/money';

import { type Cell, type Column, CONTENT_WIDTH, Sheet, type TextStyle } from './sheet';
import type { Seller } from '../../common/backend';
import { isAdjustment } from '../adjustments';

const OUTLINE = '#C3C6D7';
const BODY: TextStyle = { size: 10, weight: 400, color: '#0B1C30' };
const STRONG: TextStyle = { ...BODY, weight: 600 };
const LARGE: TextStyle = { ...STRONG, size: 14 };
const BRAND: TextStyle = { ...LARGE, color: '#004AC6' };
const MUTED: TextStyle = { ...BODY, color: '#434655' };
const CAPTION: TextStyle = { ...MUTED, size: 8.5 };

const atRight = (width: number, inset = 0): Column => ({
  left: CONTENT_WIDTH - inset - width,
  width,
  alignRight: true,
});
const WHOLE: Column = { left: 0, width: CONTENT_WIDTH };
const LEFT: Column = { left: 0, width: 325 };
const RIGHT = atRight(160);
const QUANTITY = atRight(35, 125);
const AMOUNT = atRight(120);
const SUMMARY: Column = { left: 220, width: CONTENT_WIDTH - 220 };
const SUMMARY_LABEL: Column = { left: SUMMARY.left, width: SUMMARY.width - AMOUNT.width };

const SOURCES = { visit: 'Clinic visit', order: 'Shop order', membership: 'Membership' };
const STATUSES = { unpaid: 'Unpaid', paid: 'Paid', refunded: 'Refunded', void: 'Cancelled' };
const PAID_VIA = { app: 'Paid in the app', counter: 'Paid at the clinic' };

const dateFormat = new Intl.DateTimeFormat('en-IN', { dateStyle: 'medium', timeZone: 'UTC' });

function drawHeading(sheet: Sheet, invoice: Invoice, seller: Seller): void {
  const { billedTo, clinicName, sourceType, status, paidVia } = invoice;
  const pair = (left: string, right: string, style: TextStyle): void =>
    sheet.row([
      [left, LEFT, style],
      [right, RIGHT, style],
    ]);
  pair(seller.name, 'Invoice', BRAND);
  pair(seller.address, `No. ${invoice.number}`, MUTED);
  pair(`GSTIN ${seller.gstin}`, dateFormat.format(new Date(indiaDate(invoice.issuedAt))), MUTED);
  sheet.space(20);
  pair(billedTo ? 'Billed to' : '', 'Status', CAPTION);
  pair(billedTo ?? '', status === 'paid' && paidVia ? PAID_VIA[paidVia] : STATUSES[status], STRONG);
  sheet.row([[[SOURCES[sourceType], clinicName].filter(Boolean).join(': '), WHOLE, MUTED]]);
  sheet.space(20);
}

async function drawItems(sheet: Sheet, items: InvoiceLine[]): Promise<void> {
  const draw = (desc: string, qty: string, amount: string, style: TextStyle): void => {
    const cells: Cell[] = [
      [desc, LEFT, style],
      [qty, QUANTITY, style],
      [amount, AMOUNT, style],
    ];
    sheet.row(cells, drawTitles);
    sheet.rule(OUTLINE, WHOLE);
  };
  const drawTitles = (): void => draw('Description', 'Qty', 'Amount', CAPTION);
  drawTitles();
  for (const { desc, qty, amountPaise } of items) {
    draw(desc, String(qty), rupeeText(amountPaise), BODY);
    await letOthersRun();
  }
}

function drawTotals(sheet: Sheet, items: InvoiceLine[], { lines, totalPaise }: Invoice): void {
  const amountRow = (label: string, paise: number, style: TextStyle): Cell[] => [
    [label, SUMMARY_LABEL, style],
    [rupeeText(paise), AMOUNT, style],
  ];
  const adjustments = lines.filter(isAdjustment).map((line) => amountRow(line.desc, line.amountPaise, BODY));
  const rows: Cell[][] = [
    ...(adjustments.length > 0 ? [amountRow('Subtotal', sumOfLines(items), BODY), ...adjustments] : []),
    amountRow('Total', totalPaise, LARGE),
    [['Prices include tax.', SUMMARY, CAPTION]],
  ];
  sheet.keepTogether(rows);
  for (const cells of rows) sheet.row(cells);
}

export async function drawInvoice(invoice: Invoice, seller: Seller): Promise<Buffer> {
  const title = `Invoice ${invoice.number}`;
  const sheet = new Sheet(title);
  const items = invoice.lines.filter((line) => !isAdjustment(line));
  drawHeading(sheet, invoice, seller);
  await drawItems(sheet, items);
  drawTotals(sheet, items, invoice);
  return sheet.finish((page, pages) => [
    [title, LEFT, CAPTION],
    [`Page ${page} of ${pages}`, RIGHT, CAPTION],
  ]);
}
