import { Asset } from 'expo-asset';

import { pageOf, type PdfDocument } from '@/lib/pdf/document';

import { FONT_FILES } from './font-files';

const FRAME_ID = 'print-frame';

/** Opens the browser's print dialog, which saves a PDF. On the web, expo-print would print the app's own page. */
export async function printPdf(pdf: PdfDocument, signal?: AbortSignal): Promise<void> {
  const fonts = Object.entries(FONT_FILES).map(([family, file]) => [family, Asset.fromModule(file).uri]);
  // Some browsers return from print() with the dialog still open, so a frame stays until the next one.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  // With no width, every letter would be laid out on a line of its own.
  frame.style.cssText =
    'position: fixed; right: 100%; width: 210mm; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = pageOf(pdf, Object.fromEntries(fonts));
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  if (!signal?.aborted) frame.contentWindow?.print();
}
