import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';

import { PAGE_LOOK_KEY } from '@/constants/web-app';
import { SKINS } from '@/theme/skins';

import { ROOT } from '../expo-export';
import { splash } from './splash';

function head(): string {
  const { bone, gunmetal } = SKINS;
  return [
    '<link rel="manifest" href="/manifest.json">',
    '<link rel="apple-touch-icon" href="/icons/apple-touch.png">',
    `<meta name="theme-color" media="(prefers-color-scheme: light)" content="${bone.page}">`,
    `<meta name="theme-color" media="(prefers-color-scheme: dark)" content="${gunmetal.page}">`,
    '<style>',
    `html { color-scheme: light dark; background-color: ${bone.page}; overscroll-behavior: none; }`,
    `@media (prefers-color-scheme: dark) { html { background-color: ${gunmetal.page}; } }`,
    '</style>',
    `<script>document.documentElement.style.cssText = localStorage.getItem('${PAGE_LOOK_KEY}') ?? '';</script>`,
  ].join('\n');
}

async function manifest(): Promise<object> {
  const { name, description, web } = JSON.parse(await readFile(join(ROOT, 'app.json'), 'utf8')).expo;
  return {
    id: '/',
    name,
    description,
    lang: web.lang,
    start_url: '/',
    display: 'standalone',
    background_color: SKINS.bone.page,
    theme_color: SKINS.bone.page,
    icons: [
      { src: '/icons/192.png', sizes: '192x192', type: 'image/png' },
      { src: '/icons/512.png', sizes: '512x512', type: 'image/png' },
      { src: '/icons/maskable.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
    shortcuts: [
      { name: 'Scan a box', url: '/scan' },
      { name: 'Add a unit', url: '/add' },
    ],
  };
}

/**
 * Makes Expo's page installable, and paints it before the app has loaded.
 * A `public` folder would not do, because Expo lets only one of our two entries use it.
 */
export async function finishPage(webDir: string): Promise<void> {
  const files = (await readdir(webDir, { recursive: true })).map((file) => file.replaceAll(sep, '/'));
  const pageFile = join(webDir, 'index.html');
  const page = (await readFile(pageFile, 'utf8'))
    .replace('initial-scale=1', '$&, viewport-fit=cover')
    .replace('</head>', `\n${head()}\n$&`)
    .replace('<div id="root">', `${splash(files)}\n$&`);
  await writeFile(pageFile, page);
  await writeFile(join(webDir, 'manifest.json'), JSON.stringify(await manifest()));
  await cp(join(ROOT, 'assets/artwork/web'), join(webDir, 'icons'), { recursive: true });
}
