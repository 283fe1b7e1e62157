import { reasonCodeSchema, scanModeSchema } from '../../src/types/scan';
import { computeMedian, computePercentile } from '../benchmarks/statistics';
import type { PhotoOutcome } from './evaluatePhotos';

const GRADES = ['correct', 'wrong', 'NOT SURE', 'error'] as const;
const CORRECT_VERDICTS = { termite: 'TERMITE', ant: 'FLYING_ANT', other: null };

/** For a subject that is neither insect, every definite verdict is wrong. */
export function gradeOutcome({ photo, response }: PhotoOutcome): (typeof GRADES)[number] {
  if (!response.verdict) return 'error';
  if (response.verdict === 'NOT_SURE') return 'NOT SURE';
  return response.verdict === CORRECT_VERDICTS[photo.groundTruth] ? 'correct' : 'wrong';
}

function formatRow(cells: (string | number)[]): string {
  return cells
    .map((cell) => String(cell).padEnd(10))
    .join('')
    .trimEnd();
}

function formatGradeTable(outcomes: PhotoOutcome[]): string[] {
  const rows = [formatRow(['mode', 'class', ...GRADES])];
  for (const mode of scanModeSchema.options) {
    for (const groundTruth of Object.keys(CORRECT_VERDICTS)) {
      const grades = outcomes
        .filter(({ photo }) => photo.mode === mode && photo.groundTruth === groundTruth)
        .map(gradeOutcome);
      const counts = GRADES.map((grade) => grades.filter((other) => other === grade).length);
      if (grades.length > 0) rows.push(formatRow([mode, groundTruth, ...counts]));
    }
  }
  return rows;
}

export function formatPhotoList(title: string, outcomes: PhotoOutcome[]): string {
  const lines = outcomes.map(
    ({ photo, response }) => `  ${photo.file}: ${response.verdict ?? response.error?.message}`,
  );
  return [`${title}: ${outcomes.length}`, ...lines].join('\n');
}

function formatReasonCounts(outcomes: PhotoOutcome[]): string[] {
  return reasonCodeSchema.options.flatMap((reasonCode) => {
    const { length } = outcomes.filter(({ response }) =>
      response.reasonCodes?.includes(reasonCode),
    );
    return length > 0 ? [`  ${reasonCode}: ${length}`] : [];
  });
}

function formatLengthError(outcomes: PhotoOutcome[]): string {
  const errorPercentages = outcomes.flatMap(({ photo, response: { estLengthMm } }) => {
    const trueLengthMm = photo.wingLengthsMm ? Math.max(...photo.wingLengthsMm) : photo.lengthMm;
    if (!trueLengthMm || typeof estLengthMm !== 'number') return [];
    return [(Math.abs(estLengthMm - trueLengthMm) / trueLengthMm) * 100];
  });
  if (errorPercentages.length === 0) return 'no photo has both a known and an estimated length';
  const median = computeMedian(errorPercentages).toFixed(1);
  const maximum = Math.max(...errorPercentages).toFixed(1);
  return `median ${median}%, maximum ${maximum}% (n = ${errorPercentages.length})`;
}

function formatLatency(outcomes: PhotoOutcome[]): string {
  const durationsMs = outcomes.map(({ durationMs }) => Math.round(durationMs));
  return `median ${computeMedian(durationsMs)} ms, 95th percentile ${computePercentile(durationsMs, 0.95)} ms`;
}

export function formatReport(outcomes: PhotoOutcome[]): string {
  const wrongOutcomes = outcomes.filter((outcome) => gradeOutcome(outcome) === 'wrong');
  const missedTermites = wrongOutcomes.filter(({ photo }) => photo.groundTruth === 'termite');
  const otherWrongOutcomes = wrongOutcomes.filter(({ photo }) => photo.groundTruth !== 'termite');
  const failedOutcomes = outcomes.filter((outcome) => gradeOutcome(outcome) === 'error');
  return [
    ...formatGradeTable(outcomes),
    '',
    formatPhotoList('Termites called FLYING ANT', missedTermites),
    formatPhotoList('Other wrong verdicts', otherWrongOutcomes),
    formatPhotoList('Errors', failedOutcomes),
    'Reason codes:',
    ...formatReasonCounts(outcomes),
    `Length error: ${formatLengthError(outcomes)}`,
    `Latency: ${formatLatency(outcomes)}`,
  ].join('\n');
}
