import type { Book } from '@/domain/book/book';
import { combineUnsubscribes, type Unsubscribe } from '@/domain/observable';
import type { Device } from '@/domain/ports/device';
import type { PictureSharing } from '@/domain/ports/picture-sharing';
import type { Ports } from '@/domain/ports/ports';
import type { TextSharing } from '@/domain/ports/text-sharing';
import type { Store } from '@/storage/store';

import { AdService } from './ad-service';
import { BackupService } from './backup/backup-service';
import { CountingService } from './counting-service';
import { CustomItemsService } from './custom-items-service';
import { FavouritesService } from './favourites-service';
import { FreeCounterService } from './free-counter-service';
import { LibraryService } from './library-service';
import { PersonalSetService } from './personal-set-service';
import { PrayerService } from './prayer-service';
import { RecordService } from './record-service';
import { PracticeService } from './practice-service';
import { PurchaseService } from './purchase-service';
import { RecitationPositionService } from './recitation-position-service';
import { ReminderSync } from './reminders/reminder-sync';
import { RemindersService } from './reminders/reminders-service';
import { PinnedChaptersService } from './pinned-chapters-service';
import { SearchService } from './search-service';
import { SettingsService } from './settings-service';
import { TapFeedback } from './tap-feedback';
import { TimeService } from './time-service';

/** Constructed before the first screen, so constructors only wire: work belongs in `start`. */
export class Services {
  readonly ads: AdService | undefined;
  readonly backup: BackupService;
  readonly counting: CountingService;
  readonly customItems: CustomItemsService;
  readonly device: Device;
  readonly favourites: FavouritesService;
  readonly freeCounter: FreeCounterService;
  readonly library: LibraryService;
  readonly personalSet: PersonalSetService;
  readonly pictureSharing: PictureSharing;
  readonly prayer: PrayerService;
  readonly record: RecordService;
  readonly practice: PracticeService;
  readonly purchases: PurchaseService | undefined;
  readonly recitationPositions: RecitationPositionService;
  readonly reminders: RemindersService;
  readonly reminderSync: ReminderSync;
  readonly pinnedChapters: PinnedChaptersService;
  readonly search: SearchService;
  readonly settings: SettingsService;
  readonly textSharing: TextSharing;
  readonly time: TimeService;

  constructor(book: Book, store: Store, ports: Ports) {
    this.device = ports.device;
    this.pictureSharing = ports.pictureSharing;
    this.textSharing = ports.textSharing;
    this.ads = ports.adSlot && new AdService(store, ports.adSlot, ports);
    this.purchases = ports.billing && new PurchaseService(store, ports.billing, ports);
    this.backup = new BackupService(book, store, ports);
    this.library = new LibraryService(book, store);
    this.pinnedChapters = new PinnedChaptersService(store, ports.clock, this.library);
    this.search = new SearchService(this.library);
    this.settings = new SettingsService(store, ports.device);
    this.time = new TimeService(store, ports);
    this.practice = new PracticeService(store, this.library, this.time);
    const tapFeedback = new TapFeedback(ports.feedback, this.settings);
    this.counting = new CountingService(store, this.practice, this.time, tapFeedback);
    this.freeCounter = new FreeCounterService(store, this.time, tapFeedback);
    this.recitationPositions = new RecitationPositionService(store, this.practice);
    this.prayer = new PrayerService(store, ports);
    this.record = new RecordService(store);
    this.reminderSync = new ReminderSync(store, ports, this);
    this.reminders = new RemindersService(store, ports, this.reminderSync);
    this.customItems = new CustomItemsService(store, ports.clock, this.library);
    this.favourites = new FavouritesService(store, ports.clock, this.library);
    this.personalSet = new PersonalSetService(store, this.library, this.time);
  }

  /** Starts background work. Called once the first screen has been painted. */
  start(): Unsubscribe {
    this.counting.removeOutdatedSessions().catch(console.error);
    return combineUnsubscribes([
      this.startReadOnly(),
      this.reminderSync.start(),
      this.purchases?.start(),
      this.ads?.start(),
    ]);
  }

  /** Starts only the work that is safe while the reader's database is not open. */
  startReadOnly(): Unsubscribe {
    return combineUnsubscribes([this.time.start(), this.search.start()]);
  }
}
