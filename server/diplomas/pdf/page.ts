/** Landscape A4, in points. */
export const PAGE = { width: 842, height: 595, centerX: 421 };

export const INKS = {
  paper: "#FFFDF7",
  navy: "#17324D",
  slate: "#486581",
  gold: "#A9843F",
  cinnabar: "#B23A2E",
};
