export const games = {
  retry: "Otra oportunidad",
  check: "Comprobar",
  correct: "¡Correcto!",
  correctWithXp: "¡Correcto! +{{xp}}\u00a0XP",
  wrong: "No es así",
  marks: { selected: "Elegida", right: "Respuesta correcta", wrong: "Tu respuesta, incorrecta" },
  option: "Opción {{number}}",
  noRecording: "No hay audio disponible, así que te mostramos cómo suena.",
  orderHint: "Toca las fichas en orden.",
  placedTiles: "Tu orden",
  availableTiles: "Fichas disponibles",
  rightOrder: "Orden correcto",
} as const;
