import { compileCourse } from "@tonada/core/course/compileCourse";
import type { CompiledCourse } from "@tonada/core/course/compiledCourse";
import { createCharacterData } from "@tonada/server/course/characterData";

export const UNIT_PATH = "hsk2/001-clase.txt";

export const UNIT_TEXT = `## vocabulario 2-001-a | En clase
palabra: 老师 | profesor
explicación: Quien enseña.
clasificador: 位
frase: 我 是 老师。 | Soy profesor.
frase: 安娜 是 老师 吗？ | ¿Ana es profesora?
palabra: 学生 | estudiante
explicación: Quien aprende.
frase: 我 不 是 学生。 | No soy estudiante.
frase: 你 是 学生 吗？ | ¿Eres estudiante?

## vocabulario 2-001-b | 学 y 学习
palabra: 学习 | aprender
explicación: Lo que haces ahora.
frase: 我 不 学习。 | No aprendo.
frase: 老师 学习 吗？ | ¿Aprende el profesor?
palabra: 猫 | gato
explicación: Suena como un maullido.
frase: 猫 不 是 学生。 | El gato no es estudiante.
frase: 你 不 是 猫。 | No eres un gato.

## gramática 2-001-g71 | Preguntar
gramática: 71 | Preguntas con 吗
regla: Va al final.
patrón: frase + 吗
frase: 你 是 老师 吗？ | ¿Eres profesor?
frase: 猫 学习 吗？ | ¿Aprende el gato?
frase: 学生 学习 吗？ | ¿Aprende el estudiante?
error: 吗 你 学习？ | 你 学习 吗？ | Va al final.

## lectura 2-001-l | El gato
texto: El gato
línea: 安娜 | 猫 是 老师 吗？ | ¿El gato es el profesor?
línea: 猫 不 是 老师。 | El gato no es el profesor.
pregunta: ¿Quién pregunta? | Ana | El gato | El profesor
pregunta: ¿Es profesor el gato? | No | Sí | A veces
pregunta: ¿Qué animal sale? | Un gato | Un perro | Un pez

## escritura 2-001-e | Escribir
carácter: 生 | nacer | Un brote | Sale de la tierra.
componer: Di que eres estudiante. | 我 学生
frase: 我 是 学生。 | Soy estudiante.
frase: 我 不 是 老师。 | No soy profesor.
`;

const SAMPLE_FILES = {
  "extras/nombres.txt": "安娜 | 安娜 | An1 na4 | nombre | Ana",
  "hsk1/lexico.txt": `我 | 我 | wo3 | pronombre
    你 | 你 | ni3 | pronombre
    是 | 是 | shi4 | verbo
    不 | 不 | bu4 | adverbio
    吗 | 嗎 | ma5 | partícula`,
  "hsk1/plan.txt": "## 001-saludos | Saludar\npalabras: 我 你 / 是 不 吗",
  "hsk2/lexico.txt": `老师 | 老師 | lao3 shi1 | sustantivo
    学生 | 學生 | xue2 sheng5 | sustantivo
    学习 | 學習 | xue2 xi2 | verbo
    猫 | 貓 | mao1 | sustantivo
    喝 | 喝 | he1 | verbo
    茶 | 茶 | cha2 | sustantivo`,
  "hsk2/plan.txt": `## 001-clase | Ir a clase
    palabras: 老师 学生 / 学习 猫
    gramática: 71
    caracteres: 生
    ## 002-bebidas | Pedir bebidas
    palabras: 喝 茶`,
  [UNIT_PATH]: UNIT_TEXT,
};

const characterData = createCharacterData();

/** Compiles a course of one written unit. `textsByPath` adds or replaces files. */
export function compileSampleCourse(
  textsByPath: Record<string, string> = {},
  isSelected?: (filePath: string) => boolean,
): CompiledCourse {
  const entries = Object.entries({ ...SAMPLE_FILES, ...textsByPath });
  const files = entries.map(([filePath, text]) => ({ filePath, text }));
  return compileCourse(files, characterData, isSelected);
}

/** The problem messages of the file at `filePath`, one per line. */
export function checkSampleFile(filePath: string, textsByPath: Record<string, string>): string {
  const { problems } = compileSampleCourse(textsByPath, (candidate) => candidate === filePath);
  return problems.map((problem) => problem.message).join("\n");
}
