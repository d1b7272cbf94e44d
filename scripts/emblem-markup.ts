import { EMBLEM, type EmblemColours } from '@/theme/emblem';

/** The emblem as SVG, centred on its grid. */
export function emblem({ sprue, bare, painted }: EmblemColours, scale: number): string {
  const inset = (EMBLEM.grid * (1 - scale)) / 2;
  return `<g transform="translate(${inset} ${inset}) scale(${scale})">
    <path d="${EMBLEM.runner}" fill="none" stroke="${sprue}" stroke-width="${EMBLEM.runnerWidth}" stroke-linecap="round"/>
    <path d="${EMBLEM.gates}" fill="${sprue}"/>
    <path d="${EMBLEM.bareHalf}" fill="${bare}"/>
    <path d="${EMBLEM.paintedHalf}" fill="${painted}"/>
  </g>`;
}
