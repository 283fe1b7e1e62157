const ZIP_OR_ZIP_PLUS_FOUR = /^(\d{5})(?:[-–—]?\d{4})?$/;

/** The five digits of a typed or pasted ZIP or ZIP+4 code, or null when `text` is neither. */
export function parseZip(text: string): string | null {
  return ZIP_OR_ZIP_PLUS_FOUR.exec(text.replace(/\s/g, ''))?.[1] ?? null;
}
