const ASPIRATED_BY_PLAIN: Record<string, string> = {
  b: "p",
  d: "t",
  g: "k",
  j: "q",
  zh: "ch",
  z: "c",
};

const INITIAL_ADVICE: Record<string, string> = {
  "": "Empieza directo en la vocal: la y suena como la i de «aire» y la w como la u de «auto».",
  b: "La b suena como la p de «pan»: cierra bien los labios y ábrelos sin soplar.",
  p: "Cierra los labios como en «pan» y ábrelos con un soplo de aire.",
  m: "La m es la de «mamá»: labios cerrados y aire por la nariz.",
  f: "La f es la de «foca»: apoya los dientes de arriba en el labio de abajo.",
  d: "La d suena como la t de «té», seca y sin soplo.",
  t: "Pon la lengua como en «té» y suéltala con un soplo de aire.",
  n: "La n es la de «nube»: lengua tras los dientes y aire por la nariz.",
  l: "La l es la de «luna»: la punta de la lengua toca detrás de los dientes de arriba.",
  g: "La g suena como la c de «casa», seca y sin soplo.",
  k: "Corta el aire como en la c de «casa» y suéltalo con un soplo.",
  h: "La h no es muda: suena como una j suave, desde la garganta y sin usar los labios.",
  j: "Para la j, sonríe, apoya la punta de la lengua tras los dientes de abajo y di una ch suave, sin soplo.",
  q: "Para la q, sonríe, apoya la punta de la lengua tras los dientes de abajo y di una ch con mucho aire.",
  x: "Para la x, sonríe, apoya la punta de la lengua tras los dientes de abajo y sopla una s suave.",
  zh: "Para la zh, curva la punta de la lengua hacia el paladar y di una ch sin soplo.",
  ch: "La ch va más atrás que en «chico»: curva la punta de la lengua hacia el paladar y sopla.",
  sh: "Para la sh, curva la punta de la lengua hacia el paladar, sin tocarlo, y pide silencio: «shhh».",
  r: "La r no vibra como en «pero»: curva la lengua hacia el paladar, sin tocarlo, y hazla zumbar.",
  z: "La z suena «ts», como en «tsunami»: lengua plana tras los dientes y sin soplo.",
  c: "La c suena «ts» con un soplo fuerte: deja la lengua plana, justo tras los dientes.",
  s: "La s es la de «sol»: lengua plana y adelante, cerca de los dientes.",
};

export function getInitialAdvice(expected: string, heard: string): string {
  if (ASPIRATED_BY_PLAIN[heard] === expected) {
    return `Suelta un soplo de aire tras la ${expected}, como al apagar una vela.`;
  }
  const advice = INITIAL_ADVICE[expected] ?? "";
  return ASPIRATED_BY_PLAIN[expected] === heard ? `Salió demasiado aire. ${advice}` : advice;
}
