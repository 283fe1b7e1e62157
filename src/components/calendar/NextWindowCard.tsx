// TODO: build the content.
export function NextWindowCard(): null {
  return null;
}
