import type { PhotoOutcome } from './evaluatePhotos';
import { formatReport } from './formatReport';

function buildOutcome(
  response: PhotoOutcome['response'],
  photo: Partial<PhotoOutcome['photo']> = {},
): PhotoOutcome {
  const setup = { mode: 'insect', scaleRef: 'coin', coinType: null } as const;
  return {
    photo: { file: 'photo.jpg', groundTruth: 'termite', ...setup, ...photo },
    response,
    durationMs: 5,
  };
}

describe('formatReport', () => {
  it('counts correct, wrong, NOT SURE and failed photos per mode and class', () => {
    const report = formatReport([
      buildOutcome({ verdict: 'TERMITE' }),
      buildOutcome({ verdict: 'TERMITE' }),
      buildOutcome({ verdict: 'NOT_SURE' }),
      buildOutcome({ error: { code: 'models_unavailable', message: 'both models failed' } }),
      buildOutcome({ verdict: 'TERMITE' }, { mode: 'wings', groundTruth: 'other' }),
    ]);

    expect(report).toMatch(/insect +termite +2 +0 +1 +1\nwings +other +0 +1 +0 +0\n/);
  });

  it('lists termites called FLYING ANT apart from other wrong verdicts', () => {
    const report = formatReport([
      buildOutcome({ verdict: 'FLYING_ANT' }, { file: 'termite.jpg' }),
      buildOutcome({ verdict: 'TERMITE' }, { file: 'ant.jpg', groundTruth: 'ant' }),
    ]);

    expect(report).toContain('Termites called FLYING ANT: 1\n  termite.jpg');
    expect(report).toContain('Other wrong verdicts: 1\n  ant.jpg');
  });

  it('counts each reason code', () => {
    const outcome = buildOutcome({ verdict: 'NOT_SURE', reasonCodes: ['model_unsure'] });

    expect(formatReport([outcome, outcome])).toContain('model_unsure: 2');
  });

  it('measures the length error against the longest known wing', () => {
    const outcome = buildOutcome(
      { verdict: 'TERMITE', estLengthMm: 9 },
      { wingLengthsMm: [7, 10] },
    );

    expect(formatReport([outcome])).toContain('Length error: median 10.0%');
  });
});
