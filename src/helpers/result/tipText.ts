import type { Scan, ScanSetup } from '../../types/scan';
import { getTipCode, TIP_TEXTS, type TipCode } from '../../types/tip';
import { getModelReadings } from './modelReadings';

type Tip = { code: TipCode; title: string; instruction: string };

/** The reference as a sentence names it, for example "penny" or "ruler". */
export function getReferenceNoun({ scaleRef, coinType }: ScanSetup): string {
  return coinType ?? { coin: 'coin', ruler: 'ruler', mm_card: 'millimeter card' }[scaleRef];
}

function getSubjectNoun({ mode }: ScanSetup): string {
  return mode === 'wings' ? 'wings' : 'insect';
}

/** Headings in place of the server's longest tips. The instruction says the rest. */
const SHORT_TITLES: Partial<Record<TipCode, string>> = {
  shoot_from_above: 'Shoot from straight above',
  add_whole_wings: 'Add more whole wings',
};

/** The server's wording, except where it is too long or names the wrong reference or subject. */
function getTitle(code: TipCode, setup: ScanSetup): string {
  const reference = getReferenceNoun(setup);
  const subject = getSubjectNoun(setup);
  if (code === 'add_reference' && setup.scaleRef !== 'coin') {
    return `Reference not visible — place the ${reference} beside the ${subject}`;
  }
  if (code === 'too_large') return `Check the ${reference}`;
  if (code === 'single_insect') return `Photograph the ${subject} alone`;
  const text = SHORT_TITLES[code] ?? TIP_TEXTS[code];
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getInstructions(setup: ScanSetup): Record<TipCode, string> {
  const reference = getReferenceNoun(setup);
  const subject = getSubjectNoun(setup);
  const referenceCheck =
    setup.scaleRef === 'coin' ? `it really is a ${reference}` : 'its marks are readable';
  return {
    retry_same_photo: 'This is usually temporary, so there’s no need for a new photo.',
    add_reference: `Lay the ${reference} flat next to the ${subject}, inside the frame.`,
    lay_out_wings: `Separate them so that none overlap, with the ${reference} beside them.`,
    shoot_from_above: `Hold the phone level, with the ${reference} on the same surface as the ${subject}.`,
    too_small: 'Booklice are tiny look-alikes. If you found a larger insect, photograph that one.',
    too_large: `Keep it on the same surface as the ${subject}, and make sure ${referenceCheck}.`,
    single_insect: `Use plain paper, with nothing in the frame but the ${subject} and the ${reference}.`,
    hold_steady: 'Rest your hands on the table, turn on the flashlight and tap to focus.',
    add_whole_wings: 'Any size, as long as they’re unbroken. Get close enough to show the veins.',
    show_head: `Uncover both antennae and get them sharp. Keep the ${reference} in the frame.`,
    show_waist: `Turn it on its side so the wings don’t hide the waist. Keep the ${reference} in the frame.`,
    another_specimen: `Pick an undamaged one, and fill the frame with it and the ${reference}.`,
  };
}

/** One tip per reason, in the reasons' order. A tip that several reasons share appears once. */
export function getTips(scan: Scan): Tip[] {
  const featureSets = getModelReadings(scan).map(({ features }) => features);
  const codes = scan.reasonCodes.map((reason) => getTipCode(reason, scan.mode, featureSets));
  const instructions = getInstructions(scan);
  return [...new Set(codes)].map((code) => ({
    code,
    title: getTitle(code, scan),
    instruction: instructions[code],
  }));
}
