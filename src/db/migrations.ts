type StoredJson = Record<string, unknown>;
export type Migration = (value: StoredJson) => StoredJson;

/** The first entry turns a format 1 value into format 2, and so on. Entries are only ever added. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export class NewerFormatError extends Error {
  constructor() {
    super(
      'This collection was saved by a newer version of Sprueborn. Update the app to open it; nothing has been changed.',
    );
    this.name = 'NewerFormatError';
  }
}

/** Values migrate as they are read and are saved anew at their next edit, so an upgrade cannot stop halfway. */
export function migrateValue(value: StoredJson, migrations: readonly Migration[] = MIGRATIONS): StoredJson {
  const { v: version } = value;
  if (typeof version !== 'number' || version < 1) throw new TypeError('The value has no format version');
  if (version > migrations.length + 1) throw new NewerFormatError();
  return migrations.slice(version - 1).reduce((older, migrate) => migrate(older), value);
}
