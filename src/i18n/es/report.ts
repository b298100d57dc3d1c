export const report = {
  open: "Avisar de un error",
  title: "¿Viste un error?",
  category: "Qué está mal",
  categories: {
    chinese: "Chino o pinyin",
    spanish: "Traducción",
    audio: "Audio o video",
    strokes: "Trazos",
    answer: "Mi respuesta era válida",
    other: "Otra cosa",
  },
  comment: "Comentario (opcional)",
  commentPlaceholder: "¿Cómo debería ser?",
  hint: "El equipo de la escuela verá tu aviso, tu nombre y la pantalla en la que estabas.",
  send: "Enviar el aviso",
  sent: "Gracias. La escuela lo revisará.",
} as const;
