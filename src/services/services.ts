import type { Book } from '@/domain/book/book';
import { combineUnsubscribes, type Unsubscribe } from '@/domain/observable';
import type { Device } from '@/domain/ports/device';
import type { Ports } from '@/domain/ports/ports';
import type { Store } from '@/storage/store';

import { FavouritesService } from './favourites-service';
import { LibraryService } from './library-service';
import { PersonalSetService } from './personal-set-service';
import { SettingsService } from './settings-service';
import { TimeService } from './time-service';

/** Constructed before the first screen, so constructors only wire: work belongs in `start`. */
export class Services {
  readonly device: Device;
  readonly favourites: FavouritesService;
  readonly library: LibraryService;
  readonly personalSet: PersonalSetService;
  readonly settings: SettingsService;
  readonly time: TimeService;

  constructor(book: Book, store: Store, ports: Ports) {
    this.device = ports.device;
    this.library = new LibraryService(book, store);
    this.settings = new SettingsService(store, ports.device);
    this.time = new TimeService(store, ports);
    this.favourites = new FavouritesService(store, ports.clock, this.library);
    this.personalSet = new PersonalSetService(store, this.library);
  }

  /** Starts background work. Called once the first screen has been painted. */
  start(): Unsubscribe {
    return combineUnsubscribes([this.startReadOnly()]);
  }

  /** Starts only the work that is safe while the reader's database is not open. */
  startReadOnly(): Unsubscribe {
    return combineUnsubscribes([this.time.start()]);
  }
}
