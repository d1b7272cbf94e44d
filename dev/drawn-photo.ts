import sharp from 'sharp';

/** A squad on a table, with enough grain to compress about as badly as a camera's picture. */
export function drawnPhoto(hue: number = 210, width: number = 1600, height: number = 1200): Promise<Buffer> {
  const [armour, shade] = [45, 28].map((light) => `hsl(${hue},55%,${light}%)`);
  const model = (
    x: number,
    y: number,
    scale: number,
  ): string => `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse cy="3" rx="23" ry="8" fill="#16130f"/><ellipse rx="22" ry="7" fill="#7a6444"/>
    <path d="M-13 0l4-30h18l4 30h-9l-4-19-4 19z" fill="${shade}"/><rect x="-12" y="-55" width="24" height="28" rx="7" fill="${armour}"/>
    <g fill="${armour}" stroke="#d9b24c" stroke-width="1.5"><circle cx="-15" cy="-50" r="8"/><circle cx="15" cy="-50" r="8"/></g>
    <circle cy="-61" r="7.5" fill="${shade}"/><path d="M-5-62h10" stroke="#ff5a3c" stroke-width="2"/>
    <path d="M-14-34l40-9" stroke="#22262b" stroke-width="6"/></g>`;
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 160 120" preserveAspectRatio="xMidYMid slice">
    <radialGradient id="lamp"><stop stop-color="#d8d5cf"/><stop offset="1" stop-color="#565b63"/></radialGradient>
    <rect x="-40" y="-50" width="240" height="200" fill="url(#lamp)"/><rect y="82" width="160" height="38" fill="#3f5540"/>
    ${model(35, 93, 0.8)}${model(125, 93, 0.8)}${model(80, 104, 1.15)}</svg>`;
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width: 500, height: 375, channels: 3, background: 'grey', noise } })
    .resize(width, height)
    .composite([{ input: Buffer.from(scene), blend: 'hard-light' }])
    .jpeg({ quality: 85 })
    .toBuffer();
}
