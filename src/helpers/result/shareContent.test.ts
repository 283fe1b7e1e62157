import { ANT_FEATURES, buildRuleScan } from '../../../dev/testing/resultBuilders';
import { DISCLAIMER } from '../format/scanLabels';
import { buildShareContent } from './shareContent';

test('the text has the verdict, date, reason, features and disclaimer', () => {
  const scan = buildRuleScan({}, { ...ANT_FEATURES, waist: 'unseen', lengthMm: 13 });

  expect(buildShareContent(scan, null).message).toBe(`Swarmlens result: NOT SURE
Insect checked by two AI vision models on January 10, 2027 at 12:00 PM
Model A said termite and Model B said ant.
Estimated length: 12.5 mm (0.49 in), measured against a penny

Model A: Termite
- Antennae: Straight
- Waist: Broad
- Wing size: Equal
- Wing shape: Termite-like
- Length: 12 mm (0.47 in)

Model B: Ant
- Antennae: Elbowed
- Waist: Not seen
- Wing size: Unequal
- Wing shape: Ant-like
- Length: 13 mm (0.51 in)

${DISCLAIMER}`);
});

test('a FLYING ANT text does not imply a house free of termites', () => {
  expect(buildShareContent(buildRuleScan(ANT_FEATURES), null).message).toContain(
    'doesn’t rule out termites',
  );
});

test('a failed model is listed without features', () => {
  expect(buildShareContent(buildRuleScan({}, null), null).message).toContain(
    '\n\nModel B: No answer\n\n',
  );
});

test('the photo is named after the day of the scan', () => {
  expect(buildShareContent(buildRuleScan({}), 'file:///photo.jpg').attachments).toEqual([
    { uri: 'file:///photo.jpg', fileName: 'swarmlens-2027-01-10.jpg' },
  ]);
});
