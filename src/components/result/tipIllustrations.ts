import type { ImageSourcePropType } from 'react-native';
import above from '../../../assets/illustrations/tip-above.png';
import card from '../../../assets/illustrations/tip-card.png';
import closer from '../../../assets/illustrations/tip-closer.png';
import coin from '../../../assets/illustrations/tip-coin.png';
import head from '../../../assets/illustrations/tip-head.png';
import large from '../../../assets/illustrations/tip-large.png';
import light from '../../../assets/illustrations/tip-light.png';
import retry from '../../../assets/illustrations/tip-retry.png';
import ruler from '../../../assets/illustrations/tip-ruler.png';
import single from '../../../assets/illustrations/tip-single.png';
import small from '../../../assets/illustrations/tip-small.png';
import waist from '../../../assets/illustrations/tip-waist.png';
import wholeWings from '../../../assets/illustrations/tip-whole-wings.png';
import wings from '../../../assets/illustrations/tip-wings.png';
import type { ScanSetup } from '../../types/scan';
import type { TipCode } from '../../types/tip';

export function getTipIllustration(
  code: TipCode,
  { mode, scaleRef }: ScanSetup,
): ImageSourcePropType {
  const illustrations: Record<TipCode, ImageSourcePropType> = {
    retry_same_photo: retry,
    add_reference: { coin, ruler, mm_card: card }[scaleRef],
    lay_out_wings: wings,
    shoot_from_above: above,
    too_small: small,
    too_large: large,
    single_insect: mode === 'wings' ? wings : single,
    hold_steady: light,
    add_whole_wings: wholeWings,
    show_head: head,
    show_waist: waist,
    another_specimen: closer,
  };
  return illustrations[code];
}
