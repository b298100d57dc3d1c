import { copyFile, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import subsetFont from "subset-font";
import { listCourseCharacters } from "./courseCharacters";

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, "../../assets/fonts");
const require = createRequire(import.meta.url);

function listCodePointRange(first: number, last: number): string {
  return String.fromCodePoint(
    ...Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
}

const punctuation = listCodePointRange(0x2010, 0x2027);
const latinText = listCodePointRange(0x20, 0x1dc) + punctuation + "€←→−≈≠≤≥✓";
const chineseText =
  listCourseCharacters().join("") +
  listCodePointRange(0x20, 0x7e) +
  listCodePointRange(0x3105, 0x3129) +
  punctuation +
  "·ˉˊˇˋ˙⺮⻊";

const FONTS = [
  {
    family: "noto-sans-sc",
    source: "500Medium/NotoSansSC_500Medium.ttf",
    output: "NotoSansSC-Medium.ttf",
    text: chineseText,
  },
  {
    family: "noto-sans-tc",
    source: "500Medium/NotoSansTC_500Medium.ttf",
    output: "NotoSansTC-Medium.ttf",
    text: chineseText,
  },
  {
    family: "inter",
    source: "400Regular/Inter_400Regular.ttf",
    output: "Inter-Regular.ttf",
    text: latinText,
  },
  {
    family: "inter",
    source: "700Bold/Inter_700Bold.ttf",
    output: "Inter-Bold.ttf",
    text: latinText,
  },
  {
    family: "manrope",
    source: "800ExtraBold/Manrope_800ExtraBold.ttf",
    output: "Manrope-ExtraBold.ttf",
    text: latinText,
  },
];

for (const { family, source, output, text } of FONTS) {
  const packageName = `@expo-google-fonts/${family}`;
  const sourceFont = await readFile(require.resolve(`${packageName}/${source}`));
  const subset = await subsetFont(sourceFont, text, { targetFormat: "truetype" });
  await writeFile(path.join(OUTPUT_DIRECTORY, output), subset);
  await copyFile(
    require.resolve(`${packageName}/LICENSE_FONT`),
    path.join(OUTPUT_DIRECTORY, `LICENSE-${family}.txt`),
  );
  console.log(`${output}: ${Math.round(subset.length / 1024)} KB`);
}
