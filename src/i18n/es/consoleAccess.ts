export const consoleAccess = {
  link: "Consola de la escuela",
  linkHint: "Edita, graba y publica el curso",
  webOnly: {
    title: "La consola está en la web",
    message: "Abre Tonada en el navegador de una computadora y entra desde tu perfil.",
  },
  editorsOnly: {
    title: "Solo para el equipo de la escuela",
    message: "Si trabajas en la escuela, pide a un editor que le dé acceso a tu cuenta.",
  },
} as const;
