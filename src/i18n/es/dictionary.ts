export const dictionary = {
  title: "Diccionario",
  measureWords: "Clasificador",
  strokeOrder: "Orden de los trazos",
  examples: "Ejemplos del curso",
  addToReview: "Añadir al repaso",
  inReview: "Ya está en tu repaso",
  notAWord: "No es una palabra del curso por sí sola, pero puedes ver cómo se escribe.",
} as const;
