import { getLocales } from "expo-localization";

/** In the conventions of the device's locale, as the store's own sheet shows it. */
export function formatPrice(price: number, currency: string): string {
  return price.toLocaleString(getLocales()[0].languageTag, { style: "currency", currency });
}
