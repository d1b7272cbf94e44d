import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import { pageOf, type PdfDocument, withSources } from '@/lib/pdf/document';
import { type FontUrls, PAGE_MARGIN_PT } from '@/lib/pdf/print-style';
import { dataUriOf } from '@/lib/photos/picture';

import { FONT_FILES } from './font-files';
import { shareFile } from './share';

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS: (string | null)[] = ['US', 'CA', 'MX'];
// iOS takes its margins from here, and Android from the page's style.
const MARGINS = { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT };

/** The printer on iOS reads no local address, so fonts and pictures travel inside the page. */
async function inlineFonts(): Promise<FontUrls> {
  const fonts = Object.entries(FONT_FILES).map(async ([family, file]) => {
    const { localUri, uri } = await Asset.fromModule(file).downloadAsync();
    return [family, `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`];
  });
  return Object.fromEntries(await Promise.all(fonts));
}

async function inlinePictures({ pictures = [] }: PdfDocument): Promise<Map<string, string>> {
  const inlined = new Map<string, string>();
  for (const uri of pictures) inlined.set(uri, dataUriOf(await new File(uri).bytes()));
  return inlined;
}

/** Makes the PDF and opens the share sheet, from which it can be saved, sent or printed. */
export async function printPdf(pdf: PdfDocument, signal?: AbortSignal): Promise<void> {
  const paper = LETTER_REGIONS.includes(getLocales()[0].regionCode) ? LETTER : A4;
  const { uri } = await printToFileAsync({
    html: withSources(pageOf(pdf, await inlineFonts()), await inlinePictures(pdf)),
    margins: MARGINS,
    ...paper,
  });
  const printed = new File(uri);
  const content = await printed.bytes();
  printed.delete();
  if (!signal?.aborted) await shareFile({ title: pdf.title, kind: 'pdf', content });
}
