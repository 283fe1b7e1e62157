import { MIN_EQUAL_WING_RATIO, MIN_WING_COUNT, type WingMeasurement } from '../../types/scan';
import { formatMillimeters } from '../format/formatLength';

export type ComparedWing = WingMeasurement & {
  name: string;
  /** The length as a fraction of the longest wing. */
  ratio: number;
  isShort: boolean;
  /** Millimeters, or a percentage of the longest wing when the photo has no reference. */
  lengthText: string;
};

function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function compareWings(measurements: WingMeasurement[]): ComparedWing[] {
  const longestPx = Math.max(...measurements.map(({ lengthPx }) => lengthPx));
  return measurements.map((measurement, index) => {
    const { lengthPx, lengthMm } = measurement;
    const ratio = longestPx > 0 ? lengthPx / longestPx : 0;
    return {
      ...measurement,
      name: `Wing ${index + 1}`,
      ratio,
      isShort: ratio < MIN_EQUAL_WING_RATIO,
      lengthText: lengthMm === null ? formatPercent(ratio) : formatMillimeters(lengthMm),
    };
  });
}

/** States what the lengths show, without a verdict: other features may outweigh them. */
export function summarizeWings(wings: ComparedWing[]): { finding: string; context: string } {
  if (wings.length < MIN_WING_COUNT) {
    return { finding: 'Only one wing was found.', context: 'It takes two to compare sizes.' };
  }
  if (wings.some(({ ratio }) => ratio === 0)) {
    return {
      finding: 'Not every wing could be measured.',
      context: 'Each has to lie flat and whole in the photo.',
    };
  }
  const shortest = wings.reduce((a, b) => (b.ratio < a.ratio ? b : a));
  if (shortest.isShort) {
    return {
      finding: `${shortest.name} is ${formatPercent(1 - shortest.ratio)} shorter than the longest.`,
      context: 'Ants have big front wings and small hind wings. A torn wing doesn’t count.',
    };
  }
  return {
    finding: `${wings.length === 2 ? 'Both' : `All ${wings.length}`} wings are about the same length.`,
    context: 'A termite’s four wings match. So do an ant’s two front wings, so shape counts too.',
  };
}
