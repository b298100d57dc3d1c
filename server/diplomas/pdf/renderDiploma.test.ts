import PdfDocument from "pdfkit";
import { describe, expect, it, vi } from "vitest";
import { resolveProjectPath } from "../../paths";
import type { DiplomaFacts } from "../diplomaFacts";
import { drawText } from "./drawText";
import { findMissingGlyph } from "./fonts";
import { renderDiploma, type SchoolSettings } from "./renderDiploma";

const NAMES = [
  "María José Ñáñez",
  "欧阳喆",
  "龔鬱穎",
  "Lǚ Xiǎo 吕晓",
  "W".repeat(80),
  "龘".repeat(80),
];

async function renderPdfSource(overrides: Partial<SchoolSettings> = {}): Promise<string> {
  const facts: DiplomaFacts = {
    serial: "7K2M-Q9XD-04TB-HW5E",
    userId: "",
    levelId: 1,
    fullName: "Ana 王",
    average: 90,
    examScore: 75,
    sectionScores: [],
    issuedAt: new Date(0),
    timeZone: "UTC",
  };
  const settings = {
    SCHOOL_NAME: "Escuela Tonada",
    DIPLOMA_SIGNER_TITLE: "Dirección",
    ...overrides,
  };
  return (await renderDiploma(facts, "https://tonada.test", settings)).toString("latin1");
}

describe.each(NAMES)("the name %s", (name) => {
  it("has a glyph for every character", () => {
    expect(findMissingGlyph(name)).toBeUndefined();
  });

  it("is drawn within maxWidth", () => {
    const document = new PdfDocument();
    const edges: number[] = [];
    vi.spyOn(document, "text").mockImplementation((text, x) => {
      edges.push(Number(x), Number(x) + document.widthOfString(text));
      return document;
    });
    drawText(
      document,
      name,
      { font: "serif", size: 40 },
      { centerX: 0, baselineY: 0, maxWidth: 600 },
    );
    expect(Math.round(Math.max(...edges.map(Math.abs)))).toBeLessThanOrEqual(300);
  });
});

it("embeds every font that it uses", async () => {
  const fontNames = (await renderPdfSource()).match(/(?<=\/BaseFont \/)\S+/g)!;
  // The name of an embedded subset starts with a six-letter tag.
  expect(fontNames.filter((name) => !/^\w{6}\+/.test(name))).toEqual([]);
});

it("draws the signature image instead of the script face", async () => {
  const DIPLOMA_SIGNATURE_FILE = resolveProjectPath("assets/images/favicon.png");
  expect(await renderPdfSource()).toContain("GreatVibes");
  expect(await renderPdfSource({ DIPLOMA_SIGNATURE_FILE })).not.toContain("GreatVibes");
});
