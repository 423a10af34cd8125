export const DAY_PERIODS = ['morning', 'evening'] as const;
export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const OCCASIONS = [...DAY_PERIODS, ...PRAYERS] as const;

export type DayPeriod = (typeof DAY_PERIODS)[number];
export type Prayer = (typeof PRAYERS)[number];
export type Occasion = (typeof OCCASIONS)[number];
