const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’‘`ʼ´]/g;
const NOT_A_WORD = /[^\p{L}\p{M}\p{N}]+/gu;
const PLAIN_LETTERS: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ß: 'ss', ł: 'l', đ: 'd' };

/** A name without its case, accents, apostrophes and punctuation: "Khârn’s Blood-axe" is "kharns blood axe". */
export function foldName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/[æœøßłđ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(NOT_A_WORD, ' ')
    .trim();
}

/** The folded words of a name, each without a plural "s". */
export function nameWords(name: string): string[] {
  const folded = foldName(name);
  if (!folded) return [];
  return folded
    .split(' ')
    .map((word) =>
      word.length > 3 && word.endsWith('s') && !word.endsWith('ss') ? word.slice(0, -1) : word,
    );
}
