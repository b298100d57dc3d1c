export const profile = {
  account: "Cuenta",
  appearance: "Apariencia",
  settings: "Ajustes",
  settingsHint: "Escritura, recordatorios, contraseña y datos",
  signOut: "Cerrar sesión",
  theme: { label: "Tema", light: "Claro", dark: "Oscuro", system: "Sistema" },
  script: { label: "Caracteres", simplified: "Simplificados", traditional: "Tradicionales" },
  phonetic: { label: "Lectura", pinyin: "Pinyin", zhuyin: "Zhuyin" },
  counts: {
    lessons: "Lecciones",
    words: "Palabras",
    streak: "Racha actual",
    longestStreak: "Mejor racha",
  },
  identity: {
    title: "Nombre y país",
    edit: "Editar nombre y país",
    saved: "Tus datos quedaron guardados.",
  },
  password: {
    title: "Contraseña",
    setHint: "Cámbiala con un código por correo",
    unsetHint: "Opcional: entra sin esperar un código",
    intro:
      "Elige una contraseña de al menos 8 caracteres. Siempre podrás entrar también con un código.",
    codeIntro:
      "Para cambiarla, confirma que eres tú con un código enviado a {{email}}. Se cerrará la sesión en tus otros dispositivos.",
    sendCode: "Enviarme un código",
    resendCode: "Enviar otro código",
    codeSent: "Te enviamos un código.",
    code: "Código",
    newPassword: "Contraseña nueva",
    saved: "Tu contraseña quedó guardada.",
  },
  data: {
    title: "Tus datos",
    exportHint: "Un archivo JSON con tu perfil, tu progreso y tu historial de estudio.",
    export: "Exportar mis datos",
    fileName: "tonada-mis-datos.json",
  },
  deletion: {
    title: "Eliminar cuenta",
    question: "¿Eliminar tu cuenta para siempre?",
    consequences:
      "Se borran tu perfil, tu progreso, tus repasos, tus grabaciones y tus diplomas. No se puede deshacer.",
    subscription:
      "Eliminar la cuenta no cancela una suscripción. Si tienes una, cancélala antes en App Store o Google Play.",
    confirmation: "Entiendo que lo perderé todo",
    confirmationHint: "Cuenta de {{email}}",
    submit: "Eliminar mi cuenta",
    done: "Tu cuenta quedó eliminada.",
  },
} as const;
