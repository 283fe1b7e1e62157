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

/** The server's wording, except where it would name the wrong reference or subject. */
function getTitle(code: TipCode, setup: ScanSetup): string {
  if (code === 'add_reference' && setup.scaleRef !== 'coin') {
    return `Reference not visible — place the ${getReferenceNoun(setup)} beside the ${getSubjectNoun(setup)}`;
  }
  if (code === 'single_insect' && setup.mode === 'wings') {
    return 'It may be neither — photograph the wings alone';
  }
  const text = TIP_TEXTS[code];
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getInstructions(setup: ScanSetup): Record<TipCode, string> {
  const reference = getReferenceNoun(setup);
  const subject = getSubjectNoun(setup);
  const referenceCheck =
    setup.scaleRef === 'coin' ? `the coin really is a ${reference}` : 'its marks are readable';
  return {
    retry_same_photo: 'This is usually temporary, so there’s no need for a new photo.',
    add_reference: `Lay the ${reference} flat next to the ${subject}, inside the frame.`,
    lay_out_wings: `Separate them so that none overlap, with the ${reference} beside them.`,
    shoot_from_above: `Hold the phone level over the ${subject} and the ${reference}. A tilt distorts the size.`,
    too_small: `If you found a larger one, photograph that, right beside the ${reference}.`,
    too_large: `Keep the ${reference} on the same surface as the ${subject}, and check that ${referenceCheck}.`,
    single_insect: `Use plain paper, with nothing in the frame but the ${subject} and the ${reference}.`,
    hold_steady: 'Rest your hands on the table, turn on the flashlight and tap to focus.',
    add_whole_wings: 'Lay them flat and apart, close enough to the camera to show the veins.',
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
