export type CountRange = readonly [minimum: number, maximum: number];

export interface LineSyntax {
  /** The columns as problem messages show them. */
  usage: string;
  columnCount: CountRange;
  /** The keywords of the lines that belong to this one, and how many of each it takes. */
  children: Readonly<Record<string, CountRange>>;
}

const ONE: CountRange = [1, 1];
const OPTIONAL: CountRange = [0, 1];
const ANY: CountRange = [0, Infinity];
const ONE_OR_MORE: CountRange = [1, Infinity];

/** A column in square brackets is optional. */
function defineLine(usage: string, children: LineSyntax["children"] = {}): LineSyntax {
  const maximum = usage.split("|").length;
  return { usage, columnCount: [usage.includes("[") ? maximum - 1 : maximum, maximum], children };
}

const BLOCK_SYNTAX = {
  palabra: defineLine("clave | significados", {
    explicación: ONE,
    frase: [2, 20],
    clasificador: OPTIONAL,
    sinónimos: OPTIONAL,
  }),
  gramática: defineLine("número | título", {
    regla: ONE_OR_MORE,
    patrón: ONE,
    frase: [3, 20],
    error: ONE,
    hueco: OPTIONAL,
  }),
  texto: defineLine("título", { línea: ONE_OR_MORE, pregunta: [3, 3] }),
  carácter: defineLine("hanzi | significado | partes | truco"),
  componer: defineLine("instrucción | palabras", { frase: [1, 20] }),
  párrafo: defineLine("título", { frase: [3, 4] }),
  tarjeta: defineLine("título", { cuerpo: ONE_OR_MORE, dibujo: OPTIONAL, ejemplo: ANY }),
  decir: defineLine("frase o {pinyin} | glosa"),
  repaso: defineLine("claves"),
};

export const LINE_SYNTAX = {
  ...BLOCK_SYNTAX,
  explicación: defineLine("texto"),
  frase: defineLine("frase | traducción", { orden: ANY }),
  orden: defineLine("frase"),
  clasificador: defineLine("clasificadores"),
  sinónimos: defineLine("claves"),
  regla: defineLine("texto"),
  patrón: defineLine("texto"),
  error: defineLine("incorrecta | correcta | motivo"),
  hueco: defineLine("claves"),
  línea: defineLine("[hablante |] frase | traducción", { orden: ANY }),
  pregunta: defineLine("pregunta | correcta | incorrecta | incorrecta [| incorrecta]"),
  cuerpo: defineLine("texto"),
  dibujo: defineLine("nombre"),
  ejemplo: defineLine("frase o {pinyin} | glosa"),
};

export type Keyword = keyof typeof LINE_SYNTAX;

export function isKeyword(text: string): text is Keyword {
  return Object.hasOwn(LINE_SYNTAX, text);
}

export function isBlockKeyword(keyword: Keyword): boolean {
  return keyword in BLOCK_SYNTAX;
}
