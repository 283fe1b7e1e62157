import { scaleRefSchema, scanModeSchema } from '../../types/scan';
import { getFramingGuides } from './framingGuides';

const setups = scanModeSchema.options.flatMap((mode) =>
  scaleRefSchema.options.map((scaleRef) => ({ mode, scaleRef, coinType: null })),
);

test.each(setups)('the $mode and $scaleRef outlines do not overlap', (setup) => {
  const outlines = getFramingGuides(setup).map(({ outline }) => outline);

  const overlaps = outlines.filter((a, index) =>
    outlines
      .slice(index + 1)
      .some(
        (b) =>
          a.x < b.x + b.width &&
          b.x < a.x + a.width &&
          a.y < b.y + b.height &&
          b.y < a.y + a.height,
      ),
  );

  expect(overlaps).toEqual([]);
});
