export const GAPS = { tight: 4, small: 8, tile: 10, card: 14, page: 16 } as const;
export type GapName = keyof typeof GAPS;

export const RADII = { card: 24, panel: 20, tile: 18, button: 16, small: 10 } as const;

export const PADDINGS = { card: 18, panel: 16, tile: 14 } as const;

export const PAGE_INSETS = { side: 16, top: 18, bottom: 32 } as const;

export const SHADOWS = {
  card: "0px 6px 14px rgba(15, 23, 42, 0.08)",
  panel: "0px 3px 6px rgba(15, 23, 42, 0.08)",
  button: "0px 4px 7px rgba(15, 23, 42, 0.1)",
  primaryButton: "0px 5px 10px rgba(15, 23, 42, 0.18)",
  pressed: "0px 2px 4px rgba(15, 23, 42, 0.06)",
} as const;

export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 46;

export const LARGE_TEXT_MIN_FONT_SCALE = 1.15;
export const WIDE_LAYOUT_MIN_WIDTH = 960;
export const CONTENT_WIDTHS = { form: 492, column: 720, wide: 1320 } as const;
export type ContentWidth = keyof typeof CONTENT_WIDTHS;
