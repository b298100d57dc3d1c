export const dictionary = {
  title: "Diccionario",
  hint: "Busca en chino o en español",
  search: {
    label: "Buscar una palabra",
    placeholder: "Caracteres, pinyin, zhuyin o español",
    introTitle: "Escríbela como la recuerdes",
    introMessage: "Con tonos o sin ellos, con tildes o sin ellas: xiexie, xie4, nv o gracias.",
    emptyTitle: "No encontramos esa palabra",
    emptyMessage:
      "Aquí está el vocabulario de HSK 1 a 5. Prueba con el singular, el infinitivo o el pinyin sin tonos.",
  },
  characterParts: "Partes de los caracteres",
  simplifiedForm: "De la forma simplificada",
  relatedWords: "Palabras relacionadas",
  measureWords: "Clasificador",
  strokeOrder: "Orden de los trazos",
  examples: "Ejemplos del curso",
  addToReview: "Añadir al repaso",
  inReview: "Ya está en tu repaso",
  notAWord: "No es una palabra del curso por sí sola, pero puedes ver cómo se escribe.",
} as const;
