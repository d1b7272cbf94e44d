import { sumBy } from '@/lib/lists/sum-by';

export const UNKNOWN_BOX_MESSAGE = 'Box not recognised — search instead';

export function isEan13(code: string): boolean {
  const weighted = [...code].map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return /^\d{13}$/.test(code) && sumBy(weighted, (value) => value) % 10 === 0;
}

/** A scanned or typed code as 13 digits, or null when it is misread. UPC-A may come without its leading zero. */
export function readBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  const code = digits.length === 12 ? `0${digits}` : digits;
  return isEan13(code) ? code : null;
}
