import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { html } from '@/lib/pdf/html';
import { printPdf } from '@/platform/print';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it("puts a document's pictures inside its page, and leaves text that names one as text", async () => {
  const [font, printed, uri] = ['font.ttf', 'printed.pdf', 'front&back.jpg'].map((name) => {
    const file = new File(Paths.cache, name);
    file.write(name);
    return file.uri;
  });
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri: font }) });
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printed, numberOfPages: 1 });

  const body = html`<img src="${uri}" alt="" />${`<img src="${uri}">`}`;
  await printPdf({ kind: 'For insurance', title: 'Valuation', subtitle: '', body, pictures: [uri] });
  const [{ html: page }] = jest.mocked(printToFileAsync).mock.lastCall;
  expect(page.match(/data:image[^"]*/g)).toEqual([`data:image/jpeg;base64,${btoa('front&back.jpg')}`]);
});
