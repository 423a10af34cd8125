import type { RowChange } from '@/storage/connection';
import type { RowKey } from '@/storage/table';
import type { DatabaseDefinition } from '@/storage/watermelon/database-definition';

interface JournalEntry {
  readonly tableName: string;
  readonly key: RowKey;
  readonly row: object | null;
}

type JournalEntries = Readonly<Record<string, JournalEntry>>;

/** Throws unless each entry is a removal, or a row that has the entry's key. */
function parseEntries(text: string, { tables }: DatabaseDefinition): JournalEntries {
  const entries = JSON.parse(text) as JournalEntries;
  for (const { tableName, key, row } of Object.values(entries)) {
    const table = tables.find(({ name }) => name === tableName);
    if (table && row !== null && table.getKey(row) !== key) {
      throw new Error(`Invalid journal entry for table "${tableName}" and key "${key}"`);
    }
  }
  return entries;
}

/** The latest value of each row that IndexedDB lacks. localStorage is written synchronously. */
export class Journal {
  private readonly storageKey: string;
  private entries: JournalEntries;

  constructor(private readonly definition: DatabaseDefinition) {
    this.storageKey = `${definition.name}.journal`;
    this.entries = this.readEntries();
  }

  getChanges(): RowChange[] {
    return this.definition.tables.flatMap((table) =>
      Object.values(this.entries)
        .filter(({ tableName }) => tableName === table.name)
        .map(({ key, row }) => ({ table, key, row })),
    );
  }

  /** Returns false, and records nothing, when localStorage refuses the write. */
  tryAppend(changes: readonly RowChange[]): boolean {
    const entries = { ...this.entries };
    for (const { table, key, row } of changes) {
      entries[`${table.name}/${key}`] = { tableName: table.name, key, row };
    }
    try {
      localStorage.setItem(this.storageKey, JSON.stringify(entries));
    } catch {
      return false;
    }
    this.entries = entries;
    return true;
  }

  clear(): void {
    localStorage.removeItem(this.storageKey);
    this.entries = {};
  }

  private readEntries(): JournalEntries {
    const text = localStorage.getItem(this.storageKey) ?? '{}';
    try {
      return parseEntries(text, this.definition);
    } catch (error) {
      // A corrupt journal must not block the rows in IndexedDB, so it moves to another key.
      console.error(error);
      localStorage.removeItem(this.storageKey);
      localStorage.setItem(`${this.storageKey}.corrupt`, text);
      return {};
    }
  }
}
