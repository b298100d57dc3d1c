export const placement = {
  offer: "Hacer una prueba de 3 minutos",
  progress: "Progreso de la prueba de nivel",
  skip: "No lo sé",
  resultLabel: "Te proponemos empezar en",
  reasons: {
    sounds: "Los tonos y el pinyin son la base de todo lo demás, y aquí se aprenden desde cero.",
    firstWords: "Ya distingues los sonidos del chino. Es hora de tus primeras palabras y frases.",
    vocabulary: "Conoces bien el vocabulario hasta HSK {{levelId}}.",
  },
  needsPremium: "Este nivel necesita Premium. HSK 0 y HSK 1 son gratis.",
  accept: "Elegir HSK {{levelId}}",
  decline: "Prefiero elegir yo",
} as const;
