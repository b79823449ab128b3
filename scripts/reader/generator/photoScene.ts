import { PAGE_HEIGHT, PAGE_WIDTH } from './pageStyle';
import type { Random } from './random';

export interface PhotoScene {
  html: string;
  /** In CSS pixels. */
  width: number;
  height: number;
}

const SHORT_SIDE = 1080;
const LONG_SIDE = 1440;
const NOISE_TILE = `url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='200' height='200'><filter id='n'><feTurbulence type='fractalNoise' baseFrequency='1.3'/><feColorMatrix type='saturate' values='0'/></filter><rect width='200' height='200' filter='url(%23n)'/></svg>")`;
const DESKS = [
  '#333',
  '#8a8378',
  '#d8d8d8',
  'repeating-linear-gradient(80deg, #7a5230 0 9px, #694425 11px 14px, #83603c 19px 31px)',
] as const;

/** Lays the image `pageUrl` on a desk, as a hand-held camera sees it: tilted, bent, shaded and blurred. */
export function createPhotoScene(random: Random, pageUrl: string): PhotoScene {
  const turn = random.pickOne([0, 0, 0, 90, 180, 270]);
  const [width, height] = turn % 180 === 0 ? [SHORT_SIDE, LONG_SIDE] : [LONG_SIDE, SHORT_SIDE];
  const getAngle = (limit: number): string => `${random.getNumber(-limit, limit)}deg`;
  const shadowEdge = random.getNumber(30, 70);
  const html = `<body style="margin: 0; overflow: hidden">
    <svg width="0" height="0" style="position: absolute">
      <filter id="bend" color-interpolation-filters="sRGB">
        <feTurbulence type="fractalNoise" baseFrequency="0.0012" seed="${Math.round(random.getNumber(0, 999))}"/>
        <feColorMatrix values="1 0 0 0 0  0 1 0 0 0  0 0 1 0 0  0 0 0 0 1"/>
        <feDisplacementMap in="SourceGraphic" scale="${random.pickOne([0, 10, 20])}" xChannelSelector="R" yChannelSelector="G"/>
      </filter>
    </svg>
    <div style="position: fixed; inset: 0; display: grid; place-content: center; perspective: 1500px;
      background: ${random.pickOne(DESKS)};
      filter: url(#bend) blur(${random.getNumber(0.25, 0.55)}px) contrast(${random.getNumber(0.65, 0.95)})">
      <img src="${pageUrl}" width="${PAGE_WIDTH}" height="${PAGE_HEIGHT}" style="transform:
        rotateX(${getAngle(14)}) rotateY(${getAngle(14)}) rotate(${turn}deg) rotate(${getAngle(6)})
        scale(${random.getNumber(0.98, 1.1)})">
    </div>
    <div style="position: fixed; inset: 0; background:
      linear-gradient(${getAngle(180)}, transparent ${shadowEdge}%, rgb(0 0 0 / ${random.pickOne([0, 0.2, 0.4])}) ${shadowEdge + 3}%),
      linear-gradient(${getAngle(180)}, transparent, rgb(20 10 0 / ${random.getNumber(0.1, 0.45)}))"></div>
    <div style='position: fixed; inset: 0; opacity: ${random.getNumber(0.05, 0.2)}; background: ${NOISE_TILE.replaceAll("'", '%27')}'></div>`;
  return { html, width, height };
}
