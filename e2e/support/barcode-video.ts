const [WIDTH, HEIGHT, BAR] = [640, 480, 4];

// EAN-13 (ISO/IEC 15420): the bars of each digit, and the mirrored digits that encode the first one.
const LEFT = '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(' ');
const MIRRORED = '000000 001011 001101 001110 010011 011001 011100 010101 010110 011010'.split(' ');

function barsOf(code: string) {
  const [first, ...digits] = [...code].map(Number);
  const right = (digit: number) => [...LEFT[digit]].map((bit) => (bit === '1' ? '0' : '1'));
  const left = digits
    .slice(0, 6)
    .map((digit, place) => (MIRRORED[first][place] === '1' ? right(digit).reverse().join('') : LEFT[digit]));
  return `101${left.join('')}01010${digits.slice(6).flatMap(right).join('')}101`;
}

/** One frame of Y4M video that shows a barcode, for Chromium's fake camera. */
export function barcodeVideo(code: string) {
  const bars = barsOf(code);
  const margin = (WIDTH - bars.length * BAR) / 2;
  const luma = Buffer.alloc(WIDTH * HEIGHT, 235);
  for (let y = HEIGHT / 4; y < (HEIGHT * 3) / 4; y++) {
    [...bars].forEach((bar, index) => {
      const start = y * WIDTH + margin + index * BAR;
      if (bar === '1') luma.fill(16, start, start + BAR);
    });
  }
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]);
}
