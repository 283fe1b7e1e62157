// TODO: build the content.
export function ZipSection(): null {
  return null;
}
