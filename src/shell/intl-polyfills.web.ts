// Browsers have every Intl API that the app uses.
export {};
