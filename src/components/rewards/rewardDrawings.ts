import type { Reward } from "@tonada/core/contract/reward";
import type { MASCOT_COLORS } from "@/constants/colors";

/** An SVG path on a 64 grid, and its fill. A shape without a fill is a line. */
export type Shape = [path: string, fill?: keyof typeof MASCOT_COLORS];

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

// prettier-ignore
export const REWARD_DRAWINGS: Record<Reward, Shape[]> = {
  semilla: [["M32 16c9 8 11 14 9 20a9.5 9.5 0 0 1-18 0c-2-6 0-12 9-20z", "rust"], ["M32 25c3 4 4 8 2 12M20 47h24"]],
  brote: [["M32 34c-10 1-15-4-15-11c9-1 15 3 15 11z", "teal"], ["M32 30c0-9 5-13 14-12c0 8-5 13-14 12z", "teal"], ["M32 30v13"], ["M21 48c3-8 19-8 22 0z", "rust"]],
  bambu: [["M24 14h9v36h-9z", "teal"], ["M22 26h13M22 38h13"], ["M33 26c3-7 8-9 14-8c-2 6-7 9-14 8z", "wool"], ["M33 38c5-4 10-4 15 0c-5 4-10 4-15 0z", "wool"]],
  grulla: [["M30 40v11M36 40l2 5l-6 1"], ["M25 20c7 1 3 7 2 10c8-5 17 0 22 9c-8 3-19 3-24 0c-7-5 2-12 0-15z", "cream"], ["M22 18l-8 4l9 1z", "mango"], [drawCircle(26, 19, 4.5), "rust"], ["M32 34c3 2 6 3 10 2"]],
  dragon: [["M36 23l3-10l3 11M42 26l8-7l-3 12", "mango"], ["M14 29l13-1c3-7 15-8 19 1c3 7 0 14-2 19h-12l2-7h-14l8-5h-13z", "teal"], [drawCircle(35, 29, 1), "outline"], ["M18 29c0-4 2-6 5-7M38 41h8"]],
  lessons1: [["M32 23c-5-4-11-4-16-3v22c5-1 11-1 16 3z", "cream"], ["M32 23c5-4 11-4 16-3v22c-5-1-11-1-16 3z", "mango"], ["M21 28l6 1M21 34l6 1"]],
  lessons10: [["M16 46c5-11 27-11 32 0z", "teal"], ["M29 15l15 6l-15 7z", "rust"], ["M29 15v23"]],
  lessons100: [["M24 36h16v12h-16zM27 24h10v7h-10z", "cream"], ["M21 23c5 0 9-4 11-9c2 5 6 9 11 9l-2 2h-18z", "rust"], ["M16 35c5 0 8-2 10-5h12c2 3 5 5 10 5l-3 3h-26z", "rust"], ["M32 43v5"]],
  lessons500: [["M14 33h36v12h-36z", "mango"], ["M21 18h5v4h3v-4h6v4h3v-4h5v27h-22z", "cream"], ["M28 45v-8a4 4 0 0 1 8 0v8z", "darkRust"]],
  perfectLessons1: [[drawCircle(31, 33, 14), "rust"], [drawCircle(31, 33, 8), "cream"], [drawCircle(31, 33, 2), "outline"], ["M31 33l14-14M42 16v6h6"]],
  perfectLessons25: [["M23 19h18l8 10l-17 19l-17-19z", "teal"], ["M26 29l6-10l6 10l-6 19z", "cream"], ["M15 29h34"]],
  streak3: [["M36 14l-15 21h9l-2 15l15-22h-9z", "mango"]],
  streak7: [["M32 13c2 9 13 13 13 24a13 12 0 0 1-26 0c0-5 3-9 5-11l3 3c2-4 1-11 5-16z", "rust"], ["M32 34c8 7 6 14 0 14s-8-7 0-14z", "mango"]],
  streak30: [["M31 16a16 16 0 1 0 16 22a14 14 0 0 1-16-22z", "mango"], ["M43 20v8M39 24h8"]],
  streak100: [["M32 13v38"], ["M26 17h12v28h-12z", "mango"], ["M17 31a15 11 0 1 0 30 0a15 11 0 1 0-30 0z", "rust"], ["M29 20c-5 6-5 16 0 22M35 20c5 6 5 16 0 22"]],
  streak365: [[drawCircle(32, 32, 10), "mango"], ["M32 14v4M32 46v4M14 32h4M46 32h4M19 19l3 3M42 42l3 3M45 19l-3 3M22 42l-3 3M28 34c2 3 6 3 8 0"]],
  words10: [["M14 39c2-13 10-18 18-18s16 5 18 18c-8 7-28 7-36 0z", "cream"], ["M24 24l2 8M32 21v10M40 24l-2 8"]],
  words300: [["M34 27l8-13M38 28l9-10"], ["M19 32c1-12 23-12 26 0z", "cream"], ["M16 32h32c0 7-4 11-9 13v3h-14v-3c-5-2-9-6-9-13z", "teal"]],
  words1000: [["M17 38h30v8h-30z", "teal"], ["M21 29h27v9h-27z", "mango"], ["M19 20h24v9h-24z", "rust"], ["M23 38v8M42 29v9M25 20v9"]],
  reviews10: [["M42 32c9-1 8 10-2 9"], ["M19 29h24c0 10-3 16-12 16s-12-6-12-16z", "teal"], ["M20 47h22M27 16c-3 3 3 5 0 8M35 16c-3 3 3 5 0 8"]],
  reviews500: [["M43 28c11-3 9 13 0 12"], ["M22 40c-5-1-6-7-9-12c4-1 6 3 9 4z", "rust"], [drawCircle(32, 20, 3), "mango"], ["M25 46c-9-7-5-23 7-23s16 16 7 23z", "rust"], ["M23 29h18"]],
  reviews5000: [["M19 38h6v7h-6zM34 38h6v7h-6z", "mango"], [drawCircle(47, 32, 5), "mango"], ["M14 39c0-23 30-23 30 0z", "teal"], ["M22 24l3 7h8l3-7M25 31l-4 8M33 31l4 8"]],
  answers50: [["M44 15l2 17l-20 7l2-22z", "teal"], ["M44 15l2 17l-8-8zM26 39l2-22l10 7z", "mango"], ["M26 39c-9 1-6 9 1 8s8 2 9 3"]],
  answers1000: [["M17 19h30v26h-30z", "cream"], ["M17 27h30M17 37h30"], [drawCircle(24, 27, 3) + drawCircle(31, 27, 3), "rust"], [drawCircle(33, 37, 3) + drawCircle(40, 37, 3), "teal"]],
  characters1: [["M42 15l5 5l-15 17l-5-5z", "mango"], ["M27 32l5 5c-1 7-7 10-15 9c4-4 2-12 10-14z", "darkRust"]],
  characters100: [["M22 18h20v28h-20z", "cream"], ["M20 15h24v4h-24zM20 45h24v4h-24z", "rust"], ["M32 25c0 7-2 11-6 14M32 30c1 4 3 7 6 9"]],
  speech1: [["M23 18h18a7 7 0 0 1 7 7v10a7 7 0 0 1-7 7h-10l-8 6v-6a7 7 0 0 1-7-7v-10a7 7 0 0 1 7-7z", "teal"], ["M25 26l7 9l7-9"]],
  speech50: [[drawCircle(32, 17, 3)], [drawCircle(32, 45, 4), "rust"], ["M18 43c6-6 1-23 14-23s8 17 14 23z", "mango"], ["M16 22l-2 7M48 22l2 7"]],
  exams1: [["M22 31v9c5 5 15 5 20 0v-9z", "teal"], ["M32 18l19 9l-19 9l-19-9z", "teal"], ["M32 27l14 4v8"], [drawCircle(46, 41, 2.5), "mango"]],
};
