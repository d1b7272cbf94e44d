const MB = 1024 * 1024;

/** Past one of these, the answer is quick, names the limit and changes nothing. */
export const INPUT_LIMITS = {
  importBytes: 10 * MB,
  unpackedBytes: 50 * MB,
  nestingDepth: 64,
  sheetRows: 50_000,
  pastedBytes: MB,
  backupJsonBytes: 50 * MB,
  photoBytes: 30 * MB,
  photoPixels: 110_000_000,
  pushRecords: 500,
  pushBytes: 5 * MB,
  nameLength: 200,
  noteLength: 20_000,
  idLength: 200,
  quantity: 999,
  models: 9_999,
  amount: 99_999_999,
  wrongCodesPerHour: 30,
} as const;
