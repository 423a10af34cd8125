import type { TourDriver } from './tour-driver';

export interface TourStop {
  name: string;
  /** The route in src/app that the stop shows, such as `/chapter/[id]`. */
  route: string;
  /** Goes on from the previous stop of the section, and resolves once this one is showing. */
  open: (driver: TourDriver) => Promise<unknown>;
}

/** Stops that share one browser profile. */
export interface TourSection {
  name: string;
  entry?: 'production' | 'dev';
  expectedConsoleError?: RegExp;
  stops: TourStop[];
}

export function defineStop(name: string, route: string, open: TourStop['open']): TourStop {
  return { name, route, open };
}
