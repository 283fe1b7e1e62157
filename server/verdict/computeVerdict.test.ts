import {
  buildObservation,
  buildWings,
  FEATURES_BY_CALL,
  OBSERVATION_IMAGE_SIZE,
} from '../../dev/server/observationBuilder';
import type { FeatureSet, ScanMode } from '../../src/types/scan';
import { TIP_TEXTS } from '../../src/types/tip';
import type { PhotoObservation } from '../vision/photoObservation';
import { buildFeatureSet } from './buildFeatureSet';
import { computeVerdict } from './computeVerdict';

const ANT = { ...FEATURES_BY_CALL.ant, call: 'ant' } as const;
const NO_FEATURES = FEATURES_BY_CALL.unsure;
const NO_REFERENCE = { scaleFound: false, lengthMm: null };

function buildTermite(mode: ScanMode, overrides: Partial<PhotoObservation> = {}) {
  return buildFeatureSet('model', buildObservation('termite', overrides), {
    image: OBSERVATION_IMAGE_SIZE,
    setup: { mode, scaleRef: 'coin', coinType: 'penny' },
  });
}

/** Each model sees a conclusive 10 mm termite, except for its overrides. */
function judgeInsect(overridesA: Partial<FeatureSet>, overridesB: Partial<FeatureSet> = {}) {
  const termite = buildTermite('insect');
  return computeVerdict('insect', { ...termite, ...overridesA }, { ...termite, ...overridesB });
}

/** Both models see equal, termite-like wings of `lengthsPx`, except for `overrides`. */
function judgeWings(lengthsPx: number[], overrides: Partial<PhotoObservation> = {}) {
  const features = buildTermite('wings', { wingMeasurements: buildWings(lengthsPx), ...overrides });
  return computeVerdict('wings', features, features);
}

describe('computeVerdict returns a definite verdict', () => {
  it.each([
    ['TERMITE', 'both calls are termite', judgeInsect({})],
    ['FLYING_ANT', 'both calls are ant', judgeInsect(ANT, ANT)],
    ['TERMITE', 'one model found the reference', judgeInsect(NO_REFERENCE)],
    ['TERMITE', 'one feature is seen', judgeInsect({ ...NO_FEATURES, wingShape: 'termite_like' })],
    ['TERMITE', 'lengths differ by exactly 30%', judgeInsect({ lengthMm: 7 }, { lengthMm: 9.1 })],
    ['TERMITE', 'lengths are 4 mm', judgeInsect({ lengthMm: 4 }, { lengthMm: 4 })],
    ['TERMITE', 'lengths are 40 mm', judgeInsect({ lengthMm: 40 }, { lengthMm: 40 })],
    ['TERMITE', 'two termite-like wings have a ratio of 0.85', judgeWings([200, 170])],
    ['FLYING_ANT', 'two ant-like wings are unequal', judgeWings([200, 140], ANT)],
    [
      'TERMITE',
      'four wings of unseen shape are equal',
      judgeWings([200, 200, 200, 200], { wingShape: 'unseen' }),
    ],
  ])('%s when %s', (verdict, _condition, result) => {
    expect(result).toMatchObject({ verdict, reasonCodes: [], nextTip: null });
  });
});

describe('computeVerdict returns NOT_SURE', () => {
  it.each([
    [
      'model_failed',
      'one model failed, whatever the other saw',
      computeVerdict('insect', null, buildTermite('insect', { referenceSegment: null })),
    ],
    ['reference_missing', 'neither model found it', judgeInsect(NO_REFERENCE, NO_REFERENCE)],
    ['insufficient_wing_count', 'there is one wing', judgeWings([200])],
    ['length_mismatch', 'lengths differ by over 30%', judgeInsect({ lengthMm: 13.01 })],
    ['length_below_minimum', 'a length is 3.9 mm', judgeInsect({ lengthMm: 3.9 }, { lengthMm: 4 })],
    ['length_above_maximum', 'a length is 41 mm', judgeInsect({ lengthMm: 41 }, { lengthMm: 40 })],
    ['unsupported_subject', 'it is another insect', judgeInsect({ subjectType: 'other_insect' })],
    ['unsupported_subject', 'there is no subject', judgeInsect({ subjectType: 'none' })],
    ['feature_conflict', 'features point both ways', judgeInsect({ waist: 'pinched' })],
    ['feature_conflict', 'features oppose the call', judgeInsect(FEATURES_BY_CALL.ant)],
    ['feature_conflict', '"equal" wings measure unequal', judgeWings([200, 169])],
    ['feature_conflict', '"unequal" wings measure equal', judgeWings([200, 190], ANT)],
    ['feature_conflict', 'a wing has no length', judgeWings([200, 0], ANT)],
    [
      'feature_conflict',
      'two ant forewings are equal',
      judgeWings([200, 200], { ...ANT, wings: 'equal' }),
    ],
    ['insufficient_features', 'a call rests on no feature', judgeInsect(NO_FEATURES)],
    ['insufficient_features', 'wing size is unseen', judgeWings([200, 130], { wings: 'unseen' })],
    [
      'insufficient_features',
      'three equal wings have an unseen shape',
      judgeWings([200, 200, 200], { wingShape: 'unseen' }),
    ],
    [
      'insufficient_features',
      'four unequal wings have an unseen shape',
      judgeWings([200, 200, 140, 140], { ...ANT, wingShape: 'unseen' }),
    ],
    ['model_unsure', 'a call is unsure despite its features', judgeInsect({ call: 'unsure' })],
    ['call_mismatch', 'the calls are termite and ant', judgeInsect(ANT)],
  ])('with %s when %s', (reasonCode, _condition, result) => {
    expect(result).toMatchObject({ verdict: 'NOT_SURE', reasonCodes: [reasonCode] });
  });

  it('with every reason that applies, in order, and the tip of the first', () => {
    expect(judgeInsect({ ...ANT, lengthMm: 3 })).toMatchObject({
      reasonCodes: ['length_mismatch', 'length_below_minimum', 'call_mismatch'],
      nextTip: TIP_TEXTS.shoot_from_above,
    });
  });
});

describe('computeVerdict sets nextTip', () => {
  const unsure = { call: 'unsure' } as const;

  it.each([
    [TIP_TEXTS.retry_same_photo, computeVerdict('insect', buildTermite('insect'), null)],
    [
      'reference not visible — place a coin beside the insect',
      judgeInsect(NO_REFERENCE, NO_REFERENCE),
    ],
    ['lay out 2–3 wings flat', judgeWings([])],
    ['too small — may be booklouse or other', judgeInsect({ lengthMm: 3 }, { lengthMm: 3 })],
    [TIP_TEXTS.too_large, judgeInsect({ lengthMm: 50 }, { lengthMm: 50 })],
    [TIP_TEXTS.single_insect, judgeInsect({ subjectType: 'none' })],
    ['hold steady, more light', judgeInsect({ ...unsure, ...NO_FEATURES }, { isBlurry: true })],
    [TIP_TEXTS.add_whole_wings, judgeWings([200, 200], unsure)],
    ['photograph the head from above', judgeInsect({ ...unsure, ...NO_FEATURES })],
    ['side view of the body', judgeInsect(unsure, { waist: 'unseen' })],
    [TIP_TEXTS.another_specimen, judgeInsect(ANT)],
  ])('to "%s"', (expectedTip, result) => {
    expect(result.nextTip).toBe(expectedTip);
  });
});

describe('computeVerdict sets estLengthMm', () => {
  it.each([
    ['to the mean of both lengths', judgeInsect({ lengthMm: 9 }), 9.5],
    ['to the only length', judgeInsect(NO_REFERENCE), 10],
    ['to null without a length', judgeInsect(NO_REFERENCE, NO_REFERENCE), null],
    ['to null on a mismatch', judgeInsect({ lengthMm: 3 }), null],
  ])('%s', (_title, result, expectedLengthMm) => {
    expect(result.estLengthMm).toBe(expectedLengthMm);
  });
});
