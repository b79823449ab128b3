import type { Random } from './random';

/** A4 in CSS pixels. */
export const PAGE_WIDTH = 794;
export const PAGE_HEIGHT = 1122;

/** The style sheet that every layout starts from. A font that is not installed falls back. */
export function createPageStyle(random: Random): string {
  const font = random.pickOne([
    "'Liberation Sans', sans-serif",
    "'Nimbus Sans', sans-serif",
    "'Liberation Sans Narrow', sans-serif",
    "'DejaVu Sans Condensed', sans-serif",
    "'DejaVu Sans', sans-serif",
    "'Liberation Serif', serif",
    "'DejaVu Serif', serif",
    "'Liberation Mono', monospace",
    "'DejaVu Sans Mono', monospace",
  ]);
  const shading = random.pickOne([
    'background: none',
    'background: #eee',
    'background: #d0d0d0',
    'background: #b4b4b4',
    'background: #cfe0f5',
    'background: #223a5e; color: white',
  ]);
  return `
    .page { box-sizing: border-box; width: ${PAGE_WIDTH}px; min-height: ${PAGE_HEIGHT}px;
      padding: ${random.getNumber(25, 65)}px; background: white; break-after: page;
      font: ${random.getNumber(10, 12)}px/${random.getNumber(1.1, 1.3)} ${font} }
    .page:last-child { break-after: auto }
    table { width: 100%; border-collapse: collapse; font: inherit }
    td { padding: ${random.getNumber(1, 3.5)}px ${random.getNumber(2, 6)}px }
    h1 { margin: 0 0 8px; font-size: 1.3em; text-align: center }
    .shaded { font-weight: bold; ${shading} }
    .amount { text-align: right; white-space: nowrap }`;
}

export function createBorder(random: Random): string {
  return `1px solid ${random.pickOne(['black', 'black', '#555', '#999'])}`;
}
