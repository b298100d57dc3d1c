export const credits = {
  title: "Créditos",
  intro:
    "Tonada se apoya en el trabajo que estas personas y proyectos comparten. Toca cada uno para abrir su licencia o su origen.",
  courseText: "Las explicaciones y frases originales del curso las escribió un modelo de lenguaje.",
  version: "Tonada {{version}}",
  voices: "Voces",
  data: "Datos y tipografías",
  uses: {
    words: "Palabras",
    syllables: "Sílabas",
    neutralTones: "Sílabas en tono neutro",
    strokes: "Trazos",
    syllabus: "Transcripción del programa del HSK",
    dictionary: "Formas tradicionales y clasificadores",
    frequency: "Frecuencia de las palabras",
    speech: "Voz para entrenar al evaluador",
    fonts: "Tipografías",
  },
} as const;
