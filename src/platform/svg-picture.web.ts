import { toBase64 } from '@exodus/bytes/base64.js';
import { Asset } from 'expo-asset';

import { FONT_FILES } from './font-files';

const WIDTH_PX = 1080;

async function fontFace([family, file]: [string, number]): Promise<string> {
  const response = await fetch(Asset.fromModule(file).uri);
  const font = toBase64(new Uint8Array(await response.arrayBuffer()));
  return `@font-face { font-family: "${family}"; src: url(data:font/ttf;base64,${font}); }`;
}

/** An SVG that is drawn as an image cannot reach the page's fonts, so they travel inside it. */
async function imageOf(svg: SVGSVGElement): Promise<HTMLImageElement> {
  const style = document.createElementNS(svg.namespaceURI, 'style');
  style.textContent = (await Promise.all(Object.entries(FONT_FILES).map(fontFace))).join('');
  const copy = svg.cloneNode(true);
  copy.appendChild(style);
  const markup = new TextEncoder().encode(new XMLSerializer().serializeToString(copy));
  const image = new Image();
  image.src = `data:image/svg+xml;base64,${toBase64(markup)}`;
  await image.decode();
  return image;
}

/** The drawing inside `frame`, as a PNG. */
export async function pngOf({ frame }: { frame: HTMLElement | null }): Promise<Uint8Array> {
  const svg = frame?.querySelector('svg');
  if (!svg) throw new Error('The picture could not be made. Please try again.');
  const { width, height } = svg.viewBox.baseVal;
  const canvas = new OffscreenCanvas(WIDTH_PX, (WIDTH_PX * height) / width);
  canvas.getContext('2d')?.drawImage(await imageOf(svg), 0, 0, canvas.width, canvas.height);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
