export const UNWRITTEN_UMLAUT_NOTE = "Tras j, q, x o y, la u escrita es una ü.";
const UMLAUT_ADVICE =
  "Para la ü, di una i y, sin mover la lengua, redondea los labios como al silbar.";
const FRONT_NASAL_ADVICE =
  "Termina en -n: la punta de la lengua toca detrás de los dientes, como en «antes».";
const BACK_NASAL_ADVICE =
  "Termina en -ng: la lengua se queda atrás, como en la n de «tango», sin decir la g.";

/** Completes "El final suena …". */
const FINAL_SOUNDS: Record<string, string> = {
  a: "como la a de «mar», con la boca bien abierta",
  e: "más atrás que la e española: di una o y estira los labios sin mover la lengua",
  ai: "como «ay», con la a bien abierta",
  ei: "como el «ey» de «rey»",
  ao: "como el «ao» de «cacao», en un solo golpe de voz",
  ou: "como una o que se cierra en u",
  an: "como el «an» de «antes»",
  en: "como una e relajada seguida de n",
  ang: "como el «an» de «tango»",
  eng: "como una e oscura seguida de la n de «tengo»",
  ong: "como el «un» de «nunca», con los labios redondos",
  er: "como una e oscura, con la lengua curvada hacia atrás y sin vibrar",
  "-i": "distinto de la i española: deja la lengua donde hizo la consonante y prolonga el zumbido",
  i: "como la i de «sí», con los labios estirados",
  ia: "como el «ia» de «hacia»",
  ie: "como el «ie» de «pie»",
  iao: "como el «iau» de «miau»",
  iou: "«iou», con una o breve en medio",
  ian: "como el «ien» de «bien», aunque se escriba con a",
  in: "como el «in» de «cinta»",
  iang: "«ian», con la a abierta y la n de «tango»",
  ing: "como el «in» de «cinco»",
  iong: "como el «yun» de «yunque»",
  u: "como la u de «tú», con la lengua atrás",
  ua: "como el «ua» de «agua»",
  uo: "como el «uo» de «cuota»",
  uai: "como el «uay» de «Uruguay»",
  uei: "como el «uey» de «buey»",
  uan: "como el «uan» de «guante»",
  uen: "como el «uen» de «cuento», con la e muy breve",
  uang: "«uan», con la n de «tango»",
  ueng: "como el «uen» de «cuenca», con la e oscura",
  v: "como una i con los labios redondos, sin moverlos",
  ve: "como una i con los labios redondos que se abre en e",
  van: "como una i con los labios redondos seguida de «en»",
  vn: "como una i con los labios redondos seguida de n",
};

export function isUmlautMissing(expected: string, heard: string): boolean {
  return expected.startsWith("v") && !heard.startsWith("v");
}

export function getFinalAdvice(expected: string, heard: string): string {
  if (isUmlautMissing(expected, heard)) return UMLAUT_ADVICE;
  if (expected.endsWith("n") && heard.endsWith("ng")) return FRONT_NASAL_ADVICE;
  if (expected.endsWith("ng") && heard.endsWith("n")) return BACK_NASAL_ADVICE;
  return `El final suena ${FINAL_SOUNDS[expected]}.`;
}
