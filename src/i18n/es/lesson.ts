export const lesson = {
  progress: "Progreso de la lección",
  saveFailed:
    "No se pudo guardar tu avance en este dispositivo. Libera espacio e inténtalo de nuevo.",
  examples: "Ejemplos",
  word: { label: "Palabra nueva" },
  grammar: {
    pattern: "Estructura",
    mistake: "Un error frecuente",
    wrong: "Así no",
    right: "Así sí",
  },
  reading: {
    showTranslation: "Ver la traducción",
    hideTranslation: "Ocultar la traducción",
    text: "El texto",
  },
  compose: {
    label: "Redacta",
    givenWords: "Usa estas palabras",
    answer: "Tu respuesta",
    placeholder: "En caracteres o en pinyin",
    hint: "Toca las palabras o usa el teclado. Este ejercicio no lleva nota.",
    showModel: "Ver una respuesta modelo",
    model: "Respuesta modelo",
  },
  locked: {
    title: "Esta lección aún no está abierta",
    message: "Termina las lecciones anteriores para llegar hasta aquí.",
  },
  summary: {
    passedTitle: "¡Lección completada!",
    failedTitle: "Vamos con otra vuelta",
    failedMessage:
      "Necesitas {{passScore}} puntos para aprobar la lección. Los XP de tus aciertos ya son tuyos.",
    score: "Puntuación",
    xp: "XP ganados",
    learned: "Lo que aprendiste",
    next: "Siguiente lección",
    repeat: "Repetir la lección",
    exit: "Terminar",
  },
} as const;
