import type { ImageSourcePropType } from 'react-native';
import coin from '../../../assets/illustrations/coin.png';
import millimeterCard from '../../../assets/illustrations/millimeter-card.png';
import placementCard from '../../../assets/illustrations/placement-card.png';
import placementCoin from '../../../assets/illustrations/placement-coin.png';
import placementRuler from '../../../assets/illustrations/placement-ruler.png';
import wingsCard from '../../../assets/illustrations/placement-wings-card.png';
import wingsCoin from '../../../assets/illustrations/placement-wings-coin.png';
import wingsRuler from '../../../assets/illustrations/placement-wings-ruler.png';
import ruler from '../../../assets/illustrations/ruler.png';
import type { ScaleRef, ScanMode } from '../../types/scan';

type ImagesByReference = Record<ScaleRef, ImageSourcePropType>;

export const REFERENCE_IMAGES: ImagesByReference = { coin, ruler, mm_card: millimeterCard };

export const PLACEMENT_IMAGES: Record<ScanMode, ImagesByReference> = {
  insect: { coin: placementCoin, ruler: placementRuler, mm_card: placementCard },
  wings: { coin: wingsCoin, ruler: wingsRuler, mm_card: wingsCard },
};
