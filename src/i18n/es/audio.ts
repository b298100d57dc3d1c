export const audio = {
  play: "Escuchar",
  playSentence: "Escuchar la frase",
  playSlowly: "Escuchar despacio, a 0,75×",
  slowRate: "0,75×",
  failed: "No se pudo reproducir el audio. Revisa tu conexión.",
  unavailable: "Aún no hay grabación. Guíate por la lectura y sus tonos.",
  syllableBySyllable: "sílaba a sílaba",
  erhuaNote: "La grabación no lleva la r final: añádela curvando la lengua.",
  spokenAs: "se pronuncia ",
} as const;
