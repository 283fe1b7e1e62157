import fc from 'fast-check';
import { buildObservation, OBSERVATION_IMAGE_SIZE } from '../../dev/server/observationBuilder';
import {
  boxLabelSchema,
  coinTypeSchema,
  scaleRefSchema,
  scanModeSchema,
  scanResultSchema,
} from '../../src/types/scan';
import { photoObservationSchema } from '../vision/photoObservation';
import { buildFeatureSet } from './buildFeatureSet';
import { computeVerdict } from './computeVerdict';

const RUN_OPTIONS = { seed: 20270110, numRuns: 3000 };
const { shape } = photoObservationSchema;

const coordinate = fc.oneof(
  fc.integer({ min: -200, max: 1200 }),
  fc.constant(0),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
);
const segment = fc.oneof(
  fc.record({ x1: coordinate, y1: coordinate, x2: coordinate, y2: coordinate }),
  fc.constant({ x1: 5, y1: 5, x2: 5, y2: 5 }),
);
const boxFields = { xMin: coordinate, yMin: coordinate, xMax: coordinate, yMax: coordinate };
const call = fc.constantFrom(...shape.call.options);

const observationFields = {
  subjectType: fc.constantFrom(...shape.subjectType.options),
  isBlurry: fc.boolean(),
  antennae: fc.constantFrom(...shape.antennae.options),
  waist: fc.constantFrom(...shape.waist.options),
  wings: fc.constantFrom(...shape.wings.options),
  wingShape: fc.constantFrom(...shape.wingShape.options),
  boxes: fc.array(fc.record({ label: fc.constantFrom(...boxLabelSchema.options), ...boxFields })),
  subjectSegment: fc.option(segment),
  wingMeasurements: fc.array(fc.record({ box: fc.record(boxFields), segment })),
  referenceSegment: fc.option(segment),
  referenceSpanMm: fc.option(coordinate),
  call,
};

/** Wholly random observations are almost never conclusive, so most start from a conclusive one. */
const observation = fc
  .tuple(
    call,
    fc.record(observationFields),
    fc.subarray(Object.keys(observationFields), { maxLength: 2 }),
    fc.nat(3),
  )
  .map(([baseCall, randomObservation, randomKeys, variant]) => {
    if (variant === 0) return randomObservation;
    const overrides = Object.entries(randomObservation).filter(([key]) => randomKeys.includes(key));
    return buildObservation(baseCall, Object.fromEntries(overrides));
  });

const setup = fc.record({
  mode: fc.constantFrom(...scanModeSchema.options),
  scaleRef: fc.constantFrom(...scaleRefSchema.options),
  coinType: fc.option(fc.constantFrom(...coinTypeSchema.options)),
});

const scan = fc
  .tuple(setup, fc.option(observation), fc.option(observation))
  .map(([scanSetup, ...observations]) => {
    const request = { image: OBSERVATION_IMAGE_SIZE, setup: scanSetup };
    const [featuresA = null, featuresB = null] = observations.map(
      (value) => value && buildFeatureSet('model', value, request),
    );
    return { mode: scanSetup.mode, ...computeVerdict(scanSetup.mode, featuresA, featuresB) };
  });

describe('for any schema-valid observations, the rule', () => {
  it.each([
    ['TERMITE', 'termite'],
    ['FLYING_ANT', 'ant'],
  ])('returns %s only when both calls are %s', (verdict, expectedCall) => {
    const results = fc.sample(scan, RUN_OPTIONS).filter((result) => result.verdict === verdict);

    const calls = results.flatMap(({ featuresA, featuresB }) => [featuresA?.call, featuresB?.call]);

    expect(new Set(calls)).toEqual(new Set([expectedCall]));
  });

  it('is symmetric in the two models', () => {
    const property = fc.property(scan, ({ mode, featuresA, featuresB, ...expected }) => {
      expect(computeVerdict(mode, featuresB, featuresA)).toMatchObject(expected);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it("never throws, and its JSON matches the app's schema", () => {
    const property = fc.property(scan, (result) => {
      expect(scanResultSchema.safeParse(JSON.parse(JSON.stringify(result))).error).toBeUndefined();
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('gives a reason and a tip exactly when it returns NOT_SURE', () => {
    const property = fc.property(scan, ({ verdict, reasonCodes, nextTip }) => {
      const isNotSure = verdict === 'NOT_SURE';
      expect([reasonCodes.length > 0, nextTip !== null]).toEqual([isNotSure, isNotSure]);
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
