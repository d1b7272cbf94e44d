export interface Credit {
  name: string;
  /** What the catalogue takes from it. */
  gives: string;
  url: string;
  /** Null where the source states none. */
  licence: string | null;
}

function repository(name: string, gives: string, licence: string | null = null): Credit {
  return { name, gives, url: `https://github.com/${name}`, licence };
}

export const CATALOGUE_CREDITS: { title: string; credits: Credit[] }[] = [
  {
    title: 'Units and points',
    credits: [
      repository('BSData/wh40k-11e-mfm', 'Points, sizes and Legends', 'MIT'),
      repository('BSData/wh40k-11e', 'Roster ids and keywords'),
      repository('BSData/wh40k-10e', 'Earlier names and retired units'),
      repository('BSData/age-of-sigmar-4th', 'Age of Sigmar units and regiment options'),
      repository('tdelesio/aos_list_builder', 'Regiment options'),
      repository('game-datacards/datasources', 'Keywords, model counts and starter box contents'),
      repository('Aidenfunky/warhammer-datasheet-repo', 'One unit, and a cross-check'),
      repository('Harrison-Miller/aos-pdf-data', 'A cross-check of regiment options'),
    ],
  },
  {
    title: 'Boxes, barcodes and prices',
    credits: [
      repository('WarHub/warhub-catalog', 'Barcodes, box contents and GBP prices', 'MIT'),
      repository('cgbureau/40k-Army', 'USD and EUR prices'),
      repository('emmania1/warhammer-demand-dashboard', 'USD prices'),
      repository('Dik3mb3/Thrifthammer', 'USD prices'),
      repository('LordTyberias/armamentarium-box-data', 'Box contents', 'MIT'),
      repository('N041M/Grimstat', 'Box contents'),
      repository('fawazahmed0/exchange-api', 'Exchange rates'),
    ],
  },
  {
    title: 'Paints',
    credits: [
      repository('Arcturus5404/miniature-paints', 'Most of the paint library', 'MIT'),
      repository('s10-steve/paintdex', 'Citadel Shade paints', 'MIT'),
      repository('paintcommons/catalog', 'Citadel Contrast paints', 'CC0 1.0'),
    ],
  },
];

export const TRADEMARK_NOTICE =
  'Unit and product names and points originate with Games Workshop. Brand and paint names are their owners’ trademarks.';

/** Every copy of the app must show these lines, followed by `MIT_PERMISSION_NOTICE`. */
export const COPYRIGHT_LINES = [
  'Copyright (c) 2022 Rick Fleuren',
  'Copyright (c) 2026 Paintdex contributors',
];

export const MIT_PERMISSION_NOTICE = [
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and',
  'associated documentation files (the "Software"), to deal in the Software without restriction,',
  'including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense,',
  'and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so,',
  'subject to the following conditions: The above copyright notice and this permission notice shall be',
  'included in all copies or substantial portions of the Software. THE SOFTWARE IS PROVIDED "AS IS",',
  'WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF',
  'MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS',
  'OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF',
  'CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR',
  'OTHER DEALINGS IN THE SOFTWARE.',
].join(' ');
