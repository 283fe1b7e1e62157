import type { ImageSourcePropType } from 'react-native';
import antennaeAnt from '../../../assets/illustrations/glyph-antennae-ant.png';
import antennaeTermite from '../../../assets/illustrations/glyph-antennae-termite.png';
import waistAnt from '../../../assets/illustrations/glyph-waist-ant.png';
import waistTermite from '../../../assets/illustrations/glyph-waist-termite.png';
import wingShapeAnt from '../../../assets/illustrations/glyph-wing-shape-ant.png';
import wingShapeTermite from '../../../assets/illustrations/glyph-wing-shape-termite.png';
import wingsAnt from '../../../assets/illustrations/glyph-wings-ant.png';
import wingsTermite from '../../../assets/illustrations/glyph-wings-termite.png';
import type { FeatureName } from '../../types/feature';

type GlyphPair = { termite: ImageSourcePropType; ant: ImageSourcePropType };

export const FEATURE_GLYPHS: Record<FeatureName, GlyphPair> = {
  antennae: { termite: antennaeTermite, ant: antennaeAnt },
  waist: { termite: waistTermite, ant: waistAnt },
  wings: { termite: wingsTermite, ant: wingsAnt },
  wingShape: { termite: wingShapeTermite, ant: wingShapeAnt },
};
