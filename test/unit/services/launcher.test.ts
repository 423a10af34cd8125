import type { Book } from '@/domain/book/book';
import { Launcher } from '@/services/launcher';
import { BOOK_DATABASE } from '@/storage/book/book-database';
import { READER_DATABASE } from '@/storage/reader-database';
import { settingsTable } from '@/storage/reader-tables';
import { DatabaseLockedError, type Storage } from '@/storage/storage';
import { SINGLETON_KEY } from '@/storage/table';

import { book, getBookItem } from '../../support/book';
import { ADAPTERS, createDatabaseName, failNextBatch } from '../../support/databases';
import { createFakePorts } from '../../support/fake-ports';

const STARRED_ITEM = getBookItem(791);
const CORRECTED_TEXT = 'corrected text';

/** Inserts an item at the start of the starred item's chapter, and corrects the starred item. */
function createUpdatedBook(): Book {
  const insertedItem = { ...STARRED_ITEM, id: 9991, order: 1, textAr: 'inserted text' };
  const items = book.items.flatMap((item) => {
    if (item.chapterId !== STARRED_ITEM.chapterId) return item;
    const textAr = item.id === STARRED_ITEM.id ? CORRECTED_TEXT : item.textAr;
    const shiftedItem = { ...item, order: item.order + 1, textAr };
    return item.order === 1 ? [insertedItem, shiftedItem] : shiftedItem;
  });
  const chapters = book.chapters.map((chapter) => ({
    ...chapter,
    itemIds: items.filter(({ chapterId }) => chapterId === chapter.id).map(({ id }) => id),
  }));
  return { chapters, items };
}

describe.each(ADAPTERS)('on $adapter', ({ openDatabase }) => {
  function createInstallation() {
    const bookDefinition = { ...BOOK_DATABASE, name: createDatabaseName() };
    const readerDefinition = { ...READER_DATABASE, name: createDatabaseName() };
    const bookCommits: Promise<void>[] = [];
    const storage = {
      bookAsset: { hash: 'first', load: jest.fn(async () => book) },
      openBookDatabase: jest.fn<ReturnType<Storage['openBookDatabase']>, []>(async () => {
        const connection = await openDatabase(bookDefinition);
        return {
          getRows: (table) => connection.getRows(table),
          commit(changes) {
            const commit = connection.commit(changes);
            bookCommits.push(commit);
            return commit;
          },
        };
      }),
      openReaderDatabase: jest.fn().mockImplementation(() => openDatabase(readerDefinition)),
    };

    /** Starts the app, and lets it seed the book's tables if they are outdated. */
    async function startApp() {
      const launcher = new Launcher({ storage, ports: createFakePorts() });
      await launcher.launchApp();
      const launch = launcher.current.get()!;
      const stopBackgroundWork = launch.startBackgroundWork();
      await Promise.allSettled(bookCommits);
      stopBackgroundWork();
      return { launcher, ...launch };
    }

    function installUpdate(updatedBook: Book) {
      storage.bookAsset = { hash: 'second', load: jest.fn(async () => updatedBook) };
    }

    return { storage, readerDefinition, startApp, installUpdate };
  }

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  describe('the book', () => {
    test('is read from its tables after the first start', async () => {
      const { storage, startApp } = createInstallation();
      await startApp();

      const { services } = await startApp();

      expect(services.library.book).toEqual(book);
      expect(storage.bookAsset.load).toHaveBeenCalledTimes(1);
    });

    test('is reloaded into its tables once when its hash changes', async () => {
      const { storage, startApp, installUpdate } = createInstallation();
      await startApp();
      installUpdate(createUpdatedBook());

      const starts = [await startApp(), await startApp()];

      starts.forEach(({ services }) => expect(services.library.book).toEqual(createUpdatedBook()));
      expect(storage.bookAsset.load).toHaveBeenCalledTimes(1);
    });

    test('loses an item that an update removes', async () => {
      const { startApp, installUpdate } = createInstallation();
      await startApp();
      installUpdate({ ...book, items: book.items.filter((item) => item !== STARRED_ITEM) });
      await startApp();

      const { services } = await startApp();

      expect(services.library.getItem(STARRED_ITEM.id)).toBeUndefined();
    });

    test('keeps the same item starred, corrected, after an update inserts an earlier one', async () => {
      const { startApp, installUpdate } = createInstallation();
      await (await startApp()).services.favourites.addFavourite(STARRED_ITEM.id);
      installUpdate(createUpdatedBook());
      await startApp();

      const { services } = await startApp();

      expect(services.favourites.items.get()).toMatchObject([
        { id: STARRED_ITEM.id, textAr: CORRECTED_TEXT },
      ]);
    });

    test('is seeded at the next start after a failed seeding', async () => {
      const { storage, startApp } = createInstallation();
      failNextBatch();
      await startApp();
      await startApp();

      const { services } = await startApp();

      expect(services.library.book).toEqual(book);
      expect(storage.bookAsset.load).toHaveBeenCalledTimes(2);
    });

    test('is read from the asset when its database will not open', async () => {
      const { storage, startApp } = createInstallation();
      storage.openBookDatabase.mockRejectedValue(new Error('disk I/O error'));

      const { services, databaseStatus } = await startApp();

      expect(services.library.book).toEqual(book);
      expect(databaseStatus).toBe('open');
    });
  });

  describe('a reader database that will not open', () => {
    async function startWithFailedOpen(error = new Error('disk I/O error')) {
      const { storage, startApp } = createInstallation();
      await (await startApp()).services.favourites.addFavourite(STARRED_ITEM.id);
      storage.openReaderDatabase.mockRejectedValueOnce(error);
      return { storage, ...(await startApp()) };
    }

    test('leaves the book readable', async () => {
      const { services, databaseStatus } = await startWithFailedOpen();

      expect(databaseStatus).toBe('failed');
      expect(services.library.getItem(STARRED_ITEM.id)).toEqual(STARRED_ITEM);
    });

    test('rejects writes', async () => {
      const { services } = await startWithFailedOpen();

      await expect(services.favourites.addFavourite(751)).rejects.toThrow('not open');
    });

    test('lets a recitation move to its next step', async () => {
      const { services } = await startWithFailedOpen();
      const recitation = services.practice.getChapterRecitation({ chapterId: 1, occasion: null });

      await expect(services.recitationPositions.saveIndex(recitation, 1)).resolves.toBeUndefined();
    });

    test('has its rows after a successful retry', async () => {
      const { launcher } = await startWithFailedOpen();

      await launcher.launchApp();

      expect(launcher.current.get()!.services.favourites.items.get()).toEqual([STARRED_ITEM]);
    });

    test('is opened once by two concurrent retries', async () => {
      const { launcher, storage } = await startWithFailedOpen();
      storage.openReaderDatabase.mockClear();

      await Promise.all([launcher.launchApp(), launcher.launchApp()]);

      expect(storage.openReaderDatabase).toHaveBeenCalledTimes(1);
    });

    test('is taken over only by the retry when another tab has locked it', async () => {
      const { launcher, storage } = await startWithFailedOpen(new DatabaseLockedError());

      await launcher.launchApp();

      const openOptions = storage.openReaderDatabase.mock.calls.flat();
      expect(openOptions.map(({ shouldTakeOver }) => shouldTakeOver)).toEqual([false, false, true]);
    });
  });

  test('a corrupt settings row fails the open instead of the first render', async () => {
    const { readerDefinition, startApp } = createInstallation();
    const table = { ...settingsTable, columns: { overrides: 'string' as const } };
    const tables = readerDefinition.tables.map((other) =>
      other === settingsTable ? table : other,
    );
    const connection = await openDatabase({ ...readerDefinition, tables });
    // A full journal sends the row straight to IndexedDB.
    jest.spyOn(localStorage, 'setItem').mockImplementationOnce(() => {
      throw new Error('QuotaExceededError');
    });
    await connection.commit([{ table, key: SINGLETON_KEY, row: { overrides: '{"fontSi' } }]);

    const { databaseStatus } = await startApp();

    expect(databaseStatus).toBe('failed');
  });
});
