export const statistics = {
  title: "Estadísticas",
  hint: "Tus palabras y tu constancia",
  wordCount: "Palabras conocidas",
  masteredCount: "Palabras dominadas",
  studyDayCount: "Días de estudio",
  reviewCount: "Repasos hechos",
  strength: {
    title: "Cómo las recuerdas",
    hint: "Una palabra es firme con 7 días entre repasos, y dominada con 21.",
    new: "Nuevas",
    learning: "En curso",
    review: "Firmes",
    mastered: "Dominadas",
  },
  syllabus: {
    title: "Vocabulario del examen",
    share: "{{knownCount}} de {{wordCount}} · {{percent}}%",
  },
  calendar: {
    title: "Calendario de estudio",
    summary_one: "Estudiaste {{count}} día en las últimas {{weekCount}} semanas.",
    summary_other: "Estudiaste {{count}} días en las últimas {{weekCount}} semanas.",
    weekdayInitials: "LMXJVSD",
    less: "Menos XP",
    more: "Más",
  },
  forecast: {
    title: "Repasos por venir",
    hint: "Las palabras cuyo próximo repaso cae en cada semana.",
  },
} as const;
