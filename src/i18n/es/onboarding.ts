export const onboarding = {
  progress: "Paso {{step}} de {{stepCount}}",
  finish: "Empezar",
  identity: {
    title: "¿Cómo te llamas?",
    subtitle: "Tu nombre y tu país aparecen en la clasificación.",
    name: "Nombre",
    country: "País",
  },
  level: {
    title: "¿Por dónde empiezas?",
    subtitle: "Puedes cambiar de nivel cuando quieras.",
    free: "Gratis",
    premium: "Premium",
    descriptions: {
      level0: "No sé nada: tonos, pinyin y trazos",
      level1: "Quiero mis primeras palabras y frases",
      level2: "Me presento y conozco unas 300 palabras",
      level3: "Resuelvo el día a día con unas 500 palabras",
      level4: "Converso con unas 1000 palabras",
      level5: "Leo y opino con unas 2000 palabras",
    },
  },
  script: {
    title: "¿Cómo quieres ver el chino?",
    subtitle: "Si dudas, déjalo así. Se cambia con un toque en cualquier pantalla.",
  },
  reminder: {
    title: "¿A qué hora estudias?",
    subtitle: "Si lo permites, Mango o Lichi te avisan cuando ese día aún no hayas estudiado.",
  },
} as const;
