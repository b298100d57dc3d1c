// Browsers have Intl.PluralRules, so they download no polyfill.
export {};
