/** Whitespace, and the invisible format characters that copying from a contact or a page adds. */
const SEPARATORS = /[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const ZIP_OR_ZIP_PLUS_FOUR = /^(\d{5})(?:[-\u2010-\u2015]?\d{4})?$/;

/** In an address the ZIP code follows the state's abbreviation, unlike a house or box number. */
const ADDRESS_PREFIX = /^[\s\S]*\b[a-z]{2},?\s+(?=\d{5})/i;
const COUNTRY_SUFFIX = /[\s,]+(?:US|USA|United States)\s*$/i;

/** The five digits of a typed or pasted ZIP code, ZIP+4 code or address, or null without one. */
export function parseZip(text: string): string | null {
  // NFKC converts full-width digits to ASCII.
  const code = text
    .normalize('NFKC')
    .replace(ADDRESS_PREFIX, '')
    .replace(COUNTRY_SUFFIX, '')
    .replace(SEPARATORS, '');
  return ZIP_OR_ZIP_PLUS_FOUR.exec(code)?.[1] ?? null;
}
