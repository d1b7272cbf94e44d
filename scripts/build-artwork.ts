// Draws every icon and splash image in assets/artwork from the emblem.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

import { APP_ICONS, EMBLEM, type EmblemColours, emblemOn } from '@/theme/emblem';
import { SKINS } from '@/theme/skins';

import { emblem } from './emblem-markup';

const FOLDER = join(__dirname, '../assets/artwork');
const WHITE: EmblemColours = { sprue: '#FFFFFF', bare: '#FFFFFF', painted: '#FFFFFF' };
/** Keeps the emblem inside the circle that every Android launcher shows. */
const ADAPTIVE_SCALE = 0.56;

function ground(colour: string, radius: number = 0): string {
  return `<linearGradient id="shade" x2="0" y2="1"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.3"/></linearGradient>
    <rect width="100%" height="100%" rx="${radius}" fill="${colour}"/>
    <rect width="100%" height="100%" rx="${radius}" fill="url(#shade)"/>`;
}

async function draw(name: string, pixels: number, body: string, opaque: boolean = false): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${EMBLEM.grid} ${EMBLEM.grid}">${body}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(opaque)
    .png({ compressionLevel: 9 })
    .toFile(join(FOLDER, `${name}.png`));
}

async function drawWebIcons(): Promise<void> {
  const colours = APP_ICONS.Oxblood;
  const rounded = ground(colours.ground, 20);
  await draw('favicon', 96, rounded + emblem(colours, 0.92));
  for (const pixels of [192, 512]) await draw(`web/${pixels}`, pixels, rounded + emblem(colours, 0.8));
  await draw('web/maskable', 512, ground(colours.ground) + emblem(colours, 0.68), true);
  await draw('web/apple-touch', 180, ground(colours.ground) + emblem(colours, 0.8), true);
}

async function main(): Promise<void> {
  await mkdir(join(FOLDER, 'web'), { recursive: true });
  for (const [name, colours] of Object.entries(APP_ICONS)) {
    const file = colours === APP_ICONS.Oxblood ? 'icon' : `icon-${name.toLowerCase()}`;
    // The App Store refuses an icon that has an alpha channel.
    await draw(file, 1024, ground(colours.ground) + emblem(colours, 0.8), true);
    await draw(`${file}-foreground`, 1024, emblem(colours, ADAPTIVE_SCALE));
  }
  await draw('icon-monochrome', 1024, emblem(WHITE, ADAPTIVE_SCALE));
  await draw('notification', 96, emblem(WHITE, 1));
  await drawWebIcons();
  await draw('splash', 1024, emblem(emblemOn(SKINS.bone), 1));
  await draw('splash-dark', 1024, emblem(emblemOn(SKINS.gunmetal), 1));
}

void main();
