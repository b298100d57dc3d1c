/** Matched against the file's first bytes. The keys are both decoder names and file extensions. */
const SIGNATURES = {
  wav: /^RIFF.{4}WAVE/s,
  m4a: /^.{4}ftyp/s,
  webm: /^\x1a\x45\xdf\xa3/,
  opus: /^OggS.{24}OpusHead/s,
  oga: /^OggS/,
  aac: /^\xff[\xf0\xf1\xf8\xf9]/,
  mp3: /^(ID3|\xff[\xe2-\xff])/,
};
const HEADER_BYTES = 36;

export type AudioFormat = keyof typeof SIGNATURES;

/** An MP4, QuickTime or WebM video counts as its audio track's format. */
export function detectAudioFormat(content: Uint8Array): AudioFormat | undefined {
  const header = String.fromCharCode(...content.subarray(0, HEADER_BYTES));
  const formats = Object.keys(SIGNATURES) as AudioFormat[];
  return formats.find((format) => SIGNATURES[format].test(header));
}
