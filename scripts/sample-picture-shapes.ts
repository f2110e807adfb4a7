import type { SamplePicture } from '../backend/src/demo/sample-ranges';

// Each shape is SVG on a 200 × 200 square, standing on y = 176. CSS gives c, dark and pale from the colour.
const CREAM = '#FFF9EE';

const paw = `<g class="c"><ellipse cx="-13" cy="-3" rx="4.5" ry="6"/><ellipse cx="-5" cy="-12" rx="4.5" ry="6.5"/>
  <ellipse cx="5" cy="-12" rx="4.5" ry="6.5"/><ellipse cx="13" cy="-3" rx="4.5" ry="6"/>
  <path d="M0-2c6 0 13 10 11 15s-7 2-11 2-9 3-11-2S-6-2 0-2z"/></g>`;
const dog = `<rect x="-17" y="-19" width="34" height="40" rx="16" fill="#E3A566"/>
  <path d="M-11-18c-12-3-18 12-14 23 7 4 12-8 14-23zM11-18c12-3 18 12 14 23-7 4-12-8-14-23z" fill="#8A5330"/>
  <ellipse cy="10" rx="11" ry="10" fill="#FFF"/><path d="M-3 13h6v5a3 3 0 0 1-6 0z" fill="#EE7B8B"/>
  <g fill="#2B2118"><circle cx="-7" cy="-4" r="2.2"/><circle cx="7" cy="-4" r="2.2"/><ellipse cy="5" rx="4.5" ry="3.2"/></g>
  <path d="M-6 12q4 3 6-2 2 5 6 2" fill="none" stroke="#2B2118" stroke-width="1.2" stroke-linecap="round"/>`;
const cat = `<path d="M-20-2l1-21 14 10zM20-2l-1-21-14 10z" fill="#77849B"/><ellipse cy="3" rx="22" ry="18" fill="#94A1B7"/>
  <ellipse cy="11" rx="10" ry="8" fill="#FFF"/><path d="M-3 6h6l-3 4z" fill="#EE7B8B"/>
  <g fill="#1E2635"><ellipse cx="-9" rx="2.2" ry="3.2"/><ellipse cx="9" rx="2.2" ry="3.2"/></g>
  <path d="M-4 13q3 1 4-3 1 4 4 3M-13 8l-13-2M-13 11l-12 3M13 8l13-2M13 11l12 3" fill="none" stroke="#1E2635" stroke-linecap="round"/>`;
const cross = '<path class="c" d="M-5-15h10v10h10v10h-10v10h-10v-10h-10v-10h10z"/>';

const put = (art: string, x: number, y: number, scale = 1): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${art}</g>`;
const badge = (art: string, y: number, scale: number): string =>
  put(`<circle r="31" fill="${CREAM}"/>${art}`, 100, y, scale);
const words = (text: string, y: number, size: number, look = 'fill="#FFF"'): string =>
  `<text x="100" y="${y}" font-size="${size}" ${look}>${text.replace('&', '&amp;')}</text>`;
const shine = (x: number, y: number, height: number): string =>
  `<rect x="${x}" y="${y}" width="4" height="${height}" rx="2" fill="#FFF" opacity=".28"/>`;

type Words = Required<Pick<SamplePicture, 'heading' | 'caption'>>;
const mascot = (caption: string): string => (caption.startsWith('dog') ? dog : caption ? cat : paw);
const small = (caption: string, y: number): string =>
  words(caption.toUpperCase(), y, 8, 'fill="#FFF" letter-spacing="1.5"');
const label = (heading: string, y: number, art: string): string =>
  put(art, 100, y, 0.75) + words(heading, y + 27, 10, 'class="dark"');

const bowl = `<path class="c" d="M46 112h108l18 54q2 10-9 10H37q-11 0-9-10z"/>
  <rect class="dark" x="40" y="104" width="120" height="13" rx="6.5"/>${badge(paw, 146, 0.62)}`;
const kibble = [7, 6, 5, 3]
  .flatMap((count, row) =>
    Array.from({ length: count }, (_, place) => {
      const fill = ['#A8672F', '#C4843F', '#8A5330'][(place + row * 2) % 3];
      return `<circle cx="${100 + (place - (count - 1) / 2) * 15}" cy="${102 - row * 11 + (place % 2) * 2}" r="8.5" fill="${fill}"/>`;
    }),
  )
  .reverse()
  .join('');

export const SHAPES: Record<string, (text: Words) => string> = {
  bag: ({ heading, caption }) => `<path class="c" d="M54 32h92q7 70 6 136 0 8-8 8H56q-8 0-8-8-1-66 6-136z"/>
    <path class="dark" d="M48 148q52-14 104 0v20q0 8-8 8H56q-8 0-8-8z"/><rect class="dark" x="51" y="22" width="98" height="12" rx="3"/>
    ${shine(56, 72, 62)}${words(heading, 58, 12.5)}${badge(mascot(caption), 103, 1.08)}${small(caption, 164)}`,
  can: ({ heading, caption }) => `<path d="M44 58v108a56 10 0 0 0 112 0V58z" fill="#B9C2D0"/>
    <path class="c" d="M44 64a56 10 0 0 0 112 0v96a56 10 0 0 1-112 0z"/><ellipse cx="100" cy="58" rx="56" ry="10" fill="#E6EAF1"/>
    <ellipse cx="100" cy="58" rx="48" ry="7" fill="#CBD2DE"/><ellipse cx="84" cy="58" rx="10" ry="3" fill="none" stroke="#FFF" stroke-width="2"/>
    ${shine(50, 98, 54)}${words(heading, 91, 13)}${badge(mascot(caption), 124, 0.85)}${small(caption, 163)}`,
  pouch: ({
    heading,
  }) => `<path class="c" d="M52 36h96l-5 132q0 8-43 8t-43-8z"/><path class="dark" d="M52 36q0-6 6-6h84q6 0 6 6v12H52z"/>
    <rect class="pale" x="90" y="36" width="20" height="5" rx="2.5"/>${shine(61, 90, 62)}${words(heading, 78, 17)}${badge(paw, 124, 1)}`,
  box: ({
    heading,
  }) => `<path class="dark" d="M146 62l16-14v114l-16 14z"/><path class="c" d="M46 62l16-14h100l-16 14z" opacity=".7"/>
    <rect x="46" y="62" width="100" height="114" fill="#FFF"/><path class="c" d="M46 62h100v38q-50 16-100 0zM46 168h100v8H46z"/>
    ${put(words(heading, 88, 15), -4, 0)}${put(paw, 96, 138, 1.15)}`,
  tube: ({
    heading,
  }) => `<path d="M64 30h72l-16 120H80z" fill="#FFF"/><path class="c" d="M63 24h74l-4 34H67zM77.5 132h45l-2.5 18H80z"/>
    <rect class="dark" x="78" y="150" width="44" height="26" rx="4"/>${label(heading, 86, cross)}`,
  bottle: ({
    heading,
  }) => `<rect class="c" x="66" y="70" width="68" height="106" rx="16"/><rect class="dark" x="87" y="56" width="26" height="16"/>
    <rect x="82" y="30" width="36" height="28" rx="5" fill="#FFF"/><rect x="66" y="98" width="68" height="58" fill="${CREAM}"/>${label(heading, 119, cross)}`,
  pump: ({ heading }) => `<path class="dark" d="M96 32h8v18h-8zM70 26q2-5 8-5h36v12H70zM86 46h28v16H86z"/>
    <rect class="c" x="64" y="60" width="72" height="116" rx="18"/><rect x="70" y="92" width="60" height="62" rx="8" fill="${CREAM}"/>${label(heading, 115, paw)}`,
  jar: ({
    heading,
  }) => `<rect class="c" x="54" y="68" width="92" height="108" rx="14"/><rect class="dark" x="58" y="48" width="84" height="24" rx="5"/>
    <rect x="54" y="94" width="92" height="62" fill="${CREAM}"/>${label(heading, 117, paw)}`,
  collar: () => `<ellipse class="line-dark" cx="100" cy="92" rx="62" ry="32" stroke-width="18"/>
    <path class="line" d="M38 92a62 32 0 0 0 124 0" stroke-width="19"/>
    <path d="M38 92a62 32 0 0 0 124 0" fill="none" stroke="#FFF" stroke-width="1.5" stroke-dasharray="4 4"/>
    <rect x="126" y="103" width="18" height="26" rx="4" fill="none" stroke="#E6EAF1" stroke-width="4" transform="rotate(-18 135 116)"/>
    <circle cx="100" cy="135" r="7" fill="none" stroke="#9AA5B8" stroke-width="3"/><circle cx="100" cy="156" r="17" fill="#FBC549"/>${put(paw, 100, 157, 0.6)}`,
  leash:
    () => `<path class="line" d="M70 76c-4 50-34 88 14 92s50-78 18-70-2 78 30 56c16-12 16-50 14-78" stroke-width="9"/>
    <path class="line-dark" d="M70 78C36 50 52 28 70 28s34 22 0 50z" stroke-width="11"/>
    <rect x="139" y="60" width="14" height="20" rx="4" fill="#77849B"/><circle cx="146" cy="50" r="10" fill="none" stroke="#9AA5B8" stroke-width="5"/>`,
  ball: () => `<circle class="c" cx="100" cy="114" r="62"/><path class="dark" d="M153 82a62 62 0 0 1-96 77 72 72 0 0 0 96-77z"/>
    <path d="M60 69c30 22 30 68 0 90M140 69c-30 22-30 68 0 90" fill="none" stroke="${CREAM}" stroke-width="6"/>`,
  bone: () => `<g transform="rotate(-28 100 112)"><g class="c"><rect x="50" y="96" width="100" height="32"/><circle cx="48" cy="97" r="20"/>
    <circle cx="48" cy="127" r="20"/><circle cx="152" cy="97" r="20"/><circle cx="152" cy="127" r="20"/></g>
    <path class="line-dark" d="M82 103v18M94 103v18M106 103v18M118 103v18" stroke-width="5"/></g>`,
  mouse: () => `<path class="line-dark" d="M150 160c40-4 30-50 14-66s-2-40 14-34" stroke-width="4"/>
    <circle class="dark" cx="56" cy="110" r="16"/><path class="c" d="M26 160c20-40 50-66 86-62s50 46 42 76H50q-22-2-24-14z"/>
    <circle class="dark" cx="80" cy="108" r="20"/><circle class="pale" cx="80" cy="108" r="12"/>
    <g fill="#1E2635"><circle cx="56" cy="143" r="4"/><circle cx="26" cy="160" r="6"/></g>`,
  bed: () => `<rect class="dark" x="28" y="76" width="144" height="70" rx="32"/><ellipse cx="100" cy="130" rx="62" ry="24" fill="${CREAM}"/>
    <path class="c" d="M18 120c0-20 26-22 30-2 4 18 22 24 52 24s48-6 52-24c4-20 30-18 30 2 0 44-16 56-82 56s-82-12-82-56z"/>${badge(paw, 159, 0.4)}`,
  bowl: () => put(bowl, 0, -8),
  serving: () => put(kibble + bowl, 0, -4),
};
