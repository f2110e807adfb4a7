import { buffer } from 'node:stream/consumers';

import type { Font } from 'fontkit';
import PDFDocument from 'pdfkit';

import { fontRuns, type Run, withoutEmoji } from './font-runs';
import type { Weight } from './fonts';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- pdfkit's types omit that it takes an open font
  namespace PDFKit.Mixins {
    interface PDFFont {
      font(src: Font, size: number): this;
    }
  }
}

export interface TextStyle {
  size: number;
  weight: Weight;
  color: string;
}

/** A span across the page, in points from the left margin. */
export interface Column {
  left: number;
  width: number;
  alignRight?: boolean;
}

export type Cell = readonly [text: string, column: Column, style: TextStyle];

const MARGIN = 48;
const A4 = { width: 595.28, height: 841.89 };
const FOOTER_TOP = A4.height - MARGIN - 8;
const BODY_BOTTOM = FOOTER_TOP - 16;
// Indian scripts reach well above and below a Latin line.
const LEADING = 1.6;

export const CONTENT_WIDTH = A4.width - 2 * MARGIN;

const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** An A4 document that is filled downwards, in rows of cells whose text may mix scripts. */
export class Sheet {
  private readonly doc: PDFKit.PDFDocument;
  private top = MARGIN;

  constructor(title: string) {
    this.doc = new PDFDocument({ size: 'A4', bufferPages: true, lang: 'en-IN', info: { Title: title } });
  }

  /** A row is never split: one that does not fit starts a new page, under whatever `onNewPage` draws. */
  row(cells: readonly Cell[], onNewPage?: () => void): void {
    this.keepTogether([cells], onNewPage);
    const top = this.top;
    for (const cell of cells) this.top = Math.max(this.top, this.drawCell(cell, top));
  }

  /** Starts a new page unless these rows fit on this one. */
  keepTogether(rows: readonly (readonly Cell[])[], onNewPage?: () => void): void {
    const heightOf = (cell: Cell): number => this.wrap(cell).length * cell[2].size * LEADING;
    const height = rows.reduce((sum, cells) => sum + Math.max(...cells.map(heightOf)), 0);
    if (this.top + height <= BODY_BOTTOM) return;
    this.doc.addPage();
    this.top = MARGIN;
    onNewPage?.();
  }

  space(points: number): void {
    this.top += points;
  }

  rule(color: string, { left, width }: Column): void {
    this.doc.rect(MARGIN + left, this.top + 5, width, 0.5).fill(color);
    this.space(10);
  }

  finish(footer: (page: number, pages: number) => Cell[]): Promise<Buffer> {
    const { count } = this.doc.bufferedPageRange();
    for (let page = 1; page <= count; page++) {
      this.doc.switchToPage(page - 1);
      for (const cell of footer(page, count)) this.drawCell(cell, FOOTER_TOP);
    }
    this.doc.end();
    return buffer(this.doc);
  }

  private runWidth({ text, font }: Run, size: number): number {
    return this.doc.font(font, size).widthOfString(text);
  }

  private widthOf(text: string, { size, weight }: TextStyle): number {
    return fontRuns(text, weight).reduce((sum, run) => sum + this.runWidth(run, size), 0);
  }

  private wrap([text, { width }, style]: Cell): string[] {
    const words = withoutEmoji(text).replace(/\s/g, ' ').match(/\S+ ?/g) ?? [];
    const pieces = words.flatMap((word) =>
      this.widthOf(word, style) <= width
        ? word
        : Array.from(graphemes.segment(word), ({ segment }) => segment),
    );
    const lines: string[] = [];
    let [line, used] = ['', 0];
    for (const piece of pieces) {
      const needed = this.widthOf(piece, style);
      if (used + needed > width) {
        lines.push(line.trimEnd());
        [line, used] = ['', 0];
      }
      [line, used] = [line + piece, used + needed];
    }
    return [...lines, line.trimEnd()];
  }

  /** Answers where the cell ends. */
  private drawCell(cell: Cell, top: number): number {
    const [, { left, width, alignRight }, style] = cell;
    const lines = this.wrap(cell);
    const lineHeight = style.size * LEADING;
    this.doc.fillColor(style.color);
    lines.forEach((line, index) => {
      const baseline = top + (index + 0.72) * lineHeight;
      let x = MARGIN + left + (alignRight ? width - this.widthOf(line, style) : 0);
      for (const run of fontRuns(line, style.weight)) {
        const advance = this.runWidth(run, style.size);
        this.doc.text(run.text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
        x += advance;
      }
    });
    return top + lines.length * lineHeight;
  }
}
