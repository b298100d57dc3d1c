export const home = {
  greeting: "Hola, {{name}}",
  subtitle: "Unos minutos al día bastan para avanzar.",
  xp: "XP",
  rank: "Rango",
  streak_one: "Día de racha",
  streak_other: "Días de racha",
} as const;
