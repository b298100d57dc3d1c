import escapeHtml from "escape-html";
import { DISCLAIMER, formatIssueDate, type DiplomaFacts } from "./diplomaFacts";

const STYLES = `
  :root { color-scheme: light dark; --page: #FAFAFA; --card: #FFFFFF; --border: #E5E7EB; --heading: #102A43; --text: #486581; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0B1622; --card: #132333; --border: #29405A; --heading: #F0F4F8; --text: #BCCCDC; }
  }
  body { margin: 0; padding: 32px 16px; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 420px; margin: auto; padding: 24px; background: var(--card); border: 1px solid var(--border); border-radius: 24px; }
  h1, dd { margin: 0; color: var(--heading); font-weight: 800; overflow-wrap: anywhere; }
  h1 { font-size: 28px; line-height: 1.25; }
  header, dt { font-size: 12px; font-weight: 700; letter-spacing: 2px; text-transform: uppercase; }
  dt { margin-top: 14px; padding-top: 14px; border-top: 1px solid var(--border); }
  dd { font-size: 18px; }`;

const NOT_FOUND_HTML = `<h1>No encontramos este diploma</h1>
  <p>Revisa el número de serie. Si es correcto, el diploma no es nuestro o su titular eliminó su cuenta.</p>`;

function renderConfirmation(diploma: DiplomaFacts): string {
  const fields = {
    Nombre: diploma.fullName,
    Nivel: `HSK ${diploma.levelId}`,
    Fecha: formatIssueDate(diploma),
    "Número de serie": diploma.serial,
  };
  const rows = Object.entries(fields).map(
    ([label, value]) => `<dt>${label}</dt><dd>${escapeHtml(value)}</dd>`,
  );
  return `<h1>Diploma auténtico</h1><dl>${rows.join("")}</dl><p>${DISCLAIMER}</p>`;
}

/** The page that a diploma's QR code opens. It shows no score and no account data. */
export function renderVerificationPage(
  diploma: DiplomaFacts | undefined,
  schoolName: string,
): string {
  return `<!doctype html>
<html lang="es">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Verificación de diploma · ${escapeHtml(schoolName)}</title>
<style>${STYLES}</style>
<main>
  <header>${escapeHtml(schoolName)}</header>
  ${diploma ? renderConfirmation(diploma) : NOT_FOUND_HTML}
</main>
</html>`;
}
