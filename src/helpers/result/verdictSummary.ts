import type { Scan, ScanMode } from '../../types/scan';
import { describeReason } from './reasonText';

type VerdictSummary = { headline: string; message: string };

const AGREEMENT_MESSAGES: Record<'TERMITE' | 'FLYING_ANT', Record<ScanMode, string>> = {
  TERMITE: {
    insect:
      'This looks like a termite swarmer. Damage builds slowly, so you have time to get it checked.',
    wings:
      'These look like termite wings. Damage builds slowly, so you have time to get it checked.',
  },
  FLYING_ANT: {
    insect: 'This looks like a flying ant, not a termite.',
    wings: 'These wings differ in size, like an ant’s.\nA termite’s wings are all the same size.',
  },
};

/** Explains a NOT SURE above a table with two equal answers, without hinting at a verdict. */
function getClosingSentence({ featuresA, featuresB }: Scan): string {
  const call = featuresA?.call;
  const isCallShared = call !== 'unsure' && call === featuresB?.call;
  return isCallShared
    ? 'Matching answers aren’t enough on their own.'
    : 'We\u00A0never\u00A0guess.';
}

export function summarizeVerdict(scan: Scan): VerdictSummary {
  const { verdict, mode, reasonCodes } = scan;
  if (verdict !== 'NOT_SURE') {
    return { headline: 'Both models agree', message: AGREEMENT_MESSAGES[verdict][mode] };
  }
  const [reasonCode] = reasonCodes;
  if (reasonCode && reasonCodes.length === 1) {
    const { title, explanation } = describeReason(reasonCode, scan);
    return { headline: title, message: `${explanation} ${getClosingSentence(scan)}` };
  }
  return {
    headline: `${reasonCodes.length} things got in the way`,
    message: `Here’s what to change in your next photo. ${getClosingSentence(scan)}`,
  };
}
