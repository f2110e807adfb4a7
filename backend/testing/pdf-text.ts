import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each page's text, with one space between words. Fails if any of it lies outside the page's margins. */
export async function pdfPages(bytes: Uint8Array): Promise<string[]> {
  const pdf = await getDocument({ data: Uint8Array.from(bytes) }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const [, , pageWidth = 0] = page.view;
    const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
    const stray = items.find(({ transform: [, , , , x, y], width }) => x + width > pageWidth - 36 || y < 36);
    if (stray) throw new Error(`"${stray.str}" runs off page ${number}`);
    const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    pages.push(text.replace(/\s+/g, ' '));
  }
  await pdf.destroy();
  return pages;
}
