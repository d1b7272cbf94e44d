import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base } from './fixtures';
import { barcodeVideo } from './support/barcode-video';
import { chromiumPath } from './support/chromium';

/** `showCamera` holds a barcode in front of Chromium's fake camera, and grants the permission. */
export const test = base.extend<{ showCamera(code: string): Promise<void> }, { videoFile: string }>({
  videoFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    async ({}, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'sprueborn-camera-'));
      await provide(join(folder, 'barcode.y4m'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: ({ launchOptions, videoFile }, provide) =>
    provide({
      ...launchOptions,
      executablePath: chromiumPath(),
      args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoFile}`],
    }),
  showCamera: ({ context, videoFile }, provide) =>
    provide(async (code) => {
      await writeFile(videoFile, barcodeVideo(code));
      await context.grantPermissions(['camera']);
    }),
});
