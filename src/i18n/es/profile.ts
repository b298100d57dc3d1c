export const profile = {
  account: "Cuenta",
  appearance: "Apariencia",
  signOut: "Cerrar sesión",
  theme: { label: "Tema", light: "Claro", dark: "Oscuro", system: "Sistema" },
  script: { label: "Caracteres", simplified: "Simplificados", traditional: "Tradicionales" },
  phonetic: { label: "Lectura", pinyin: "Pinyin", zhuyin: "Zhuyin" },
} as const;
