import QRCode from "qrcode";
import logins from "./logins.json";

export interface DevUrls {
  web: string;
  phone: string;
  api: string;
  mailbox: string;
}

export async function printBanner(urls: DevUrls): Promise<void> {
  // Expo prints its own QR code, but only on a terminal.
  if (!process.stdout.isTTY) console.log(await QRCode.toString(urls.phone, { type: "utf8" }));
  const loginLines = Object.entries(logins).map(
    ([name, { email, password }]) => `  ${name.padEnd(9)}${email.padEnd(22)}${password}`,
  );
  console.log(`
Tonada is running. Ctrl-C stops it.
  App      ${urls.web}
  Phone    ${urls.phone} (scan the QR code with Expo Go)
  API      ${urls.api}
  Mailbox  ${urls.mailbox} (sign-in codes arrive here)

Test logins
${loginLines.join("\n")}
`);
}
