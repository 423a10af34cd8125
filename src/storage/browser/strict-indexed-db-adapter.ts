import IncrementalIndexedDBAdapter from 'lokijs/src/incremental-indexeddb-adapter';

/**
 * The base adapter reports a failed IndexedDB request as an Event. LokiJS loads that Event as an
 * empty database, and WatermelonDB then deletes the stored one. This adapter reports an Error.
 */
export class StrictIndexedDbAdapter extends IncrementalIndexedDBAdapter {
  override loadDatabase(name: string, callback: (result: object | null) => void): void {
    super.loadDatabase(name, (result) => {
      if (result === null || 'collections' in result) callback(result);
      else callback(new Error(`Failed to load database "${name}"`, { cause: result }));
    });
  }
}
