export function buildInspectorSearchUrl(zip: string | null): string {
  const query = `licensed termite inspector near ${zip ?? 'me'}`;
  return `https://www.google.com/search?q=${encodeURIComponent(query)}`;
}
