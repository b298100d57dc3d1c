export const LIGHT_COLORS = {
  page: "#FAFAFA",
  card: "#FFFFFF",
  tile: "#F5F5F5",
  border: "#E5E7EB",
  heading: "#102A43",
  paragraph: "#486581",
  label: "#616E7C",
  primary: "#17324D",
  onPrimary: "#FFFFFF",
  success: "#4B7040",
  successTint: "#F3F7F1",
  danger: "#A2433F",
  dangerTint: "#FCF3F2",
  tone1: "#C62828",
  tone2: "#B85300",
  tone3: "#2A7A30",
  tone4: "#1565C0",
  tone5: "#666D75",
  scrim: "rgba(11, 22, 34, 0.45)",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  page: "#0B1622",
  card: "#132333",
  tile: "#1B2F43",
  border: "#29405A",
  heading: "#F0F4F8",
  paragraph: "#BCCCDC",
  label: "#9FB3C8",
  primary: "#D9E8F7",
  onPrimary: "#102A43",
  success: "#9CCB8E",
  successTint: "#1A2E22",
  danger: "#F0A19C",
  dangerTint: "#35201F",
  tone1: "#FF8A80",
  tone2: "#FFB066",
  tone3: "#81D48A",
  tone4: "#82B8FF",
  tone5: "#AEB8C2",
  scrim: "rgba(0, 0, 0, 0.6)",
};

/** The mascots keep their colours in both themes. */
export const MASCOT_COLORS = {
  outline: "#102A43",
  wool: "#FBE3B4",
  cream: "#FFF8EC",
  mango: "#F5B14C",
  rust: "#DE7F52",
  darkRust: "#96553F",
  blush: "#F4A9A0",
  teal: "#5FB0A8",
};
