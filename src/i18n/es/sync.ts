export const sync = {
  storageFailed: "No se pudo guardar en este dispositivo. Libera espacio e inténtalo de nuevo.",
  pending_one: "{{count}} avance por sincronizar",
  pending_other: "{{count}} avances por sincronizar",
  pendingHint: "Todo está guardado aquí y se enviará cuando haya conexión.",
  syncNow: "Sincronizar ahora",
} as const;
