const MM_PER_INCH = 25.4;

/** A photo supports no more precision than this. */
function roundToHalfMillimeter(lengthMm: number): number {
  return Math.round(lengthMm * 2) / 2;
}

/** For example "12.5 mm". */
export function formatMillimeters(lengthMm: number): string {
  return `${roundToHalfMillimeter(lengthMm)} mm`;
}

/** For example "0.49 in". */
export function formatInches(lengthMm: number): string {
  return `${(roundToHalfMillimeter(lengthMm) / MM_PER_INCH).toFixed(2)} in`;
}
