import IncrementalIndexedDBAdapter from 'lokijs/src/incremental-indexeddb-adapter';

/** Guards against WatermelonDB's set-up, which deletes any database that has loaded as empty. */
export class StrictIndexedDbAdapter extends IncrementalIndexedDBAdapter {
  private wasLoadedEmpty = false;

  // The base adapter reports a failed request as an Event, which LokiJS loads as an empty database.
  override loadDatabase(name: string, callback: (result: object | null) => void): void {
    super.loadDatabase(name, (result) => {
      this.wasLoadedEmpty = result === null;
      if (result === null || 'collections' in result) callback(result);
      else callback(new Error(`Failed to load database "${name}"`, { cause: result }));
    });
  }

  // Deleting an empty database races with the load's own transaction and with another tab's save.
  override deleteDatabase(name: string, callback: (result: { success: boolean }) => void): void {
    if (this.wasLoadedEmpty) callback({ success: true });
    else super.deleteDatabase(name, callback);
  }
}
