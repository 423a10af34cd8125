export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNow(): number;
  /** An IANA zone name. */
  getTimeZone(): string;
}
