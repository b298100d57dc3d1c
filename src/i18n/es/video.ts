export const video = {
  play: "Reproducir el video",
  pause: "Pausar el video",
  replay: "Repetir esta parte",
  progress: "Avance del video",
  spanishPart: "Español",
  nativePart: "Chino",
  playSpanishPart: "Ver la explicación en español",
  playNativePart: "Ver la pronunciación en chino",
  playSlowly: "Ver despacio, a 0,75×",
  failed: "No se pudo cargar el video.",
} as const;
