export const sounds = {
  title: "Mis sonidos",
  hint: "Entrena los que más te cuestan",
  weakest: "El que más te cuesta",
  startDrill: "Entrenar este sonido",
  emptyTitle: "Tu mapa empieza en blanco",
  emptyMessage:
    "Se llena con cada grabación que haces. Empieza por el segundo tono, que suele confundirse con el tercero.",
  strongCount: "Logrados",
  weakCount: "Por pulir",
  untriedCount: "Sin grabar",
  legend: "Toca un sonido para entrenarlo. La flecha indica si mejoras o empeoras.",
  groups: { tone: "Tonos", tonePair: "Parejas de tonos", initial: "Iniciales", final: "Finales" },
  names: { tonePair: "Tonos {{symbol}}", initial: "Inicial {{symbol}}", final: "Final {{symbol}}" },
  neutralSymbol: "N",
  noScore: "Sin grabaciones",
  scores: {
    none: "{{score}} de 100",
    up: "{{score}} de 100, y subiendo",
    down: "{{score}} de 100, y bajando",
  },
  pairExplanation: "1.ª sílaba. {{first}}\n2.ª sílaba. {{second}}",
  sandhi:
    "Un tercer tono sube delante de otro, así que la primera sílaba suena como un segundo tono.",
  drill: {
    pairs:
      "Escucha cada pareja hasta que oigas la diferencia. Después las reconocerás y las dirás.",
    result: "Reconociste {{correctCount}} de {{itemCount}}. Cada grabación cuenta para tu mapa.",
  },
  chart: {
    title: "Tabla de sílabas",
    hint: "Todo el pinyin, con sus tonos",
    intro: "Estas son todas las sílabas del mandarín. Toca una para oír y practicar sus tonos.",
    noInitial: "Sin inicial",
  },
} as const;
