declare module 'lokijs/src/incremental-indexeddb-adapter' {
  export default class IncrementalIndexedDBAdapter {
    /** `result` is the database, null when there is none, or the Error or Event of a failure. */
    loadDatabase(name: string, callback: (result: object | null) => void): void;
    deleteDatabase(name: string, callback: (result: { success: boolean }) => void): void;
  }
}
