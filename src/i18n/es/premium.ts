export const premium = {
  name: "Premium",
  title: "Abre todo el curso",
  levelTitle: "Sigue con HSK\u00a0{{levelId}}",
  benefits: {
    levels: "Todas las lecciones de HSK 2 a HSK 5",
    skills: "Su gramática, lecturas y escritura",
    offline: "Descárgalas y estudia sin conexión",
    diplomas: "El examen y el diploma de cada nivel",
  },
  plansLabel: "Planes",
  plans: { monthly: "Mensual", yearly: "Anual" },
  prices: { monthly: "{{price}} al mes", yearly: "{{price}} al año" },
  saving: "Ahorras {{savingPercent}}%",
  trialTerms_one:
    "1 día gratis; después, {{charge}}. Se renueva automáticamente hasta que canceles.",
  trialTerms_other:
    "{{count}} días gratis; después, {{charge}}. Se renueva automáticamente hasta que canceles.",
  terms: "{{charge}}. Se renueva automáticamente hasta que canceles.",
  startTrial: "Empezar la prueba gratis",
  subscribe: "Suscribirme",
  restore: "Restaurar compras",
  smallPrint:
    "El pago se carga a tu cuenta de la tienda. Para no pagar el siguiente periodo, cancela en Suscripciones de App Store o Google Play al menos 24 horas antes de que termine la prueba o el periodo actual. Tu avance se conserva siempre.",
  legal: { termsUrl: "Términos de uso", privacyUrl: "Política de privacidad" },
  unlocked: "¡Ya tienes Premium!",
  seePlans: "Ver Premium",
  errors: {
    purchase:
      "La tienda no pudo completar la compra. Revisa tu forma de pago e inténtalo de nuevo.",
    restore: "No pudimos consultar la tienda. Revisa tu conexión e inténtalo de nuevo.",
    unconfirmed:
      "Tu compra está hecha, pero aún no pudimos activarla. Revisa tu conexión y toca «Restaurar compras».",
    nothingToRestore: "No hay ninguna suscripción en esta cuenta de la tienda.",
    expired: "Esa suscripción ya terminó. Elige un plan para volver a Premium.",
  },
  unavailable: {
    title: "Las compras no están disponibles",
    message:
      "En esta versión de Tonada no se puede contratar Premium. HSK 0 y HSK 1 siguen siendo gratis.",
  },
  locked: {
    title: "Necesitas Premium",
    message:
      "Las lecciones y los exámenes de HSK 2 a HSK 5 son parte de Premium. Tu avance se conserva.",
  },
  offer: {
    message: "Tu nivel es parte de Premium. Mientras lo decides, tienes HSK 0 y HSK 1 gratis.",
    lapsed: "Tu Premium terminó, pero tu avance está guardado. Retómalo donde lo dejaste.",
    trial: "Probar Premium gratis",
  },
  card: {
    label: "Tu plan",
    plans: {
      free: "Plan gratuito",
      monthly: "Premium mensual",
      yearly: "Premium anual",
      grant: "Premium de la escuela",
    },
    statuses: {
      none: "Incluye HSK 0 y HSK 1. Premium abre de HSK 2 a HSK 5.",
      trial: "Prueba gratis hasta el {{date}}.",
      active: "Activo hasta el {{date}}.",
      grace: "La tienda no pudo cobrar la renovación. Revisa tu forma de pago antes del {{date}}.",
      expired: "Tu Premium terminó el {{date}}. Tu avance se conserva.",
    },
    renewing:
      "Te suscribiste el {{date}}. Se renueva automáticamente; puedes cancelar en Suscripciones de App Store o Google Play.",
    cancelled: "Te suscribiste el {{date}}. No se renovará.",
    manage: "Gestionar la suscripción",
  },
} as const;
