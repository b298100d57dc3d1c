export const TONE_NAMES: Record<string, string> = {
  1: "primer tono",
  2: "segundo tono",
  3: "tercer tono",
  4: "cuarto tono",
  5: "tono neutro",
};

/** By the expected tone, then by the tone that was heard. */
const TONE_ADVICE: Record<string, Record<string, string>> = {
  1: {
    2: "No subas como al preguntar: empieza ya arriba y sostén la nota, como al cantar «laaa».",
    3: "Tu voz se fue abajo. Ponla alta y plana, como el «aaa» que te pide el médico.",
    4: "En español la voz cae al terminar; aquí no. Sostenla alta y plana hasta el final.",
    5: "Dale todo su tiempo: una nota alta y sostenida, como al cantar «laaa».",
  },
  2: {
    1: "Quedó plano. Empieza más abajo y sube, como al preguntar «¿qué?».",
    3: "No te quedes abajo: parte de tu voz normal y sube enseguida, como en «¿sí?».",
    4: "Tu voz bajó y tiene que subir: di «¿qué?» con sorpresa, no «¡qué!».",
    5: "Alárgalo y deja que la voz suba hasta el final, como en «¿qué?».",
  },
  3: {
    1: "Quedó alto. Baja hasta lo más grave de tu voz, como en un «bueeeno…» con dudas.",
    2: "Subiste demasiado pronto. Baja primero a lo más grave de tu voz y quédate ahí un momento.",
    4: "No caigas desde arriba: empieza ya grave y sin fuerza, como en un «mmm…» pensativo.",
    5: "Dale más tiempo y llévalo a lo más grave de tu voz, como en un «bueeeno…» con dudas.",
  },
  4: {
    1: "Faltó la caída. Empieza arriba y baja de golpe, como en un «¡no!» tajante.",
    2: "Sonó a pregunta. Dilo como una orden, de arriba abajo: «¡ya!».",
    3: "Empezaste muy grave. Arranca desde lo más alto de tu voz y cae con fuerza: «¡no!».",
    5: "Dale más energía: empieza alto y cae de golpe, como en «¡ya!».",
  },
  5: {
    1: "No lo sostengas: es corto y suave, como el «sa» de «casa».",
    2: "No subas la voz: déjalo corto y suave, como el «sa» de «casa».",
    3: "No lo hundas ni lo alargues: es ligero, como el «sa» de «casa».",
    4: "Quítale fuerza: va sin acento, como el «sa» de «casa».",
  },
};

export const SANDHI_ADVICE =
  "Ante otro tercer tono, el tercero se pronuncia como segundo: sube la voz, como en «¿qué?».";

export function getToneAdvice(expected: string, heard: string): string {
  return TONE_ADVICE[expected]?.[heard] ?? "";
}
