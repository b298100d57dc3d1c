export const consoleTexts = {
  title: "Consola",
  exit: "Volver a la app",
  overview: { title: "Resumen" },
} as const;
