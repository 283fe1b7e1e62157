import type { ReactElement } from 'react';
import { View } from 'react-native';
import flyingAnt from '../../../assets/illustrations/flying-ant.png';
import termiteSwarmer from '../../../assets/illustrations/termite-swarmer.png';
import { createThemedStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { FEATURE_NAMES } from '../../types/feature';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/Card';
import { Columns } from '../common/Columns';
import { FEATURE_GLYPHS } from '../common/featureGlyphs';
import { Illustration } from '../common/Illustration';

const INSECTS = [
  {
    key: 'termite',
    name: 'Termite',
    image: termiteSwarmer,
    traits: {
      antennae: 'Straight antennae',
      waist: 'Broad waist',
      wings: 'Four equal wings',
      wingShape: 'Fine veins, no\u00a0spot',
    },
  },
  {
    key: 'ant',
    name: 'Flying ant',
    image: flyingAnt,
    traits: {
      antennae: 'Elbowed antennae',
      waist: 'Pinched waist',
      wings: 'Longer front wings',
      wingShape: 'Bold veins, dark\u00a0spot',
    },
  },
] as const;

export function InsectComparison(): ReactElement {
  const styles = useStyles();
  return (
    <Columns gap={spacing.sm}>
      {INSECTS.map(({ key, name, image, traits }) => (
        <RowGroup key={key} style={styles.card}>
          <View>
            <View style={styles.portrait}>
              <Illustration source={image} style={styles.insect} />
            </View>
            <AppText variant="titleSmall" color={key} role="heading" isCentered style={styles.name}>
              {name}
            </AppText>
          </View>
          {FEATURE_NAMES.map((feature) => (
            <View key={feature} style={styles.trait}>
              <Illustration source={FEATURE_GLYPHS[feature][key]} tint={key} style={styles.glyph} />
              <AppText variant="label" style={styles.traitText}>
                {traits[feature]}
              </AppText>
            </View>
          ))}
        </RowGroup>
      ))}
    </Columns>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  portrait: { padding: spacing.xs, backgroundColor: colors.illustrationDisc },
  insect: { width: '100%', aspectRatio: 1.35 },
  name: { padding: 10 },
  trait: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  glyph: { width: 34, height: 34 },
  traitText: { flex: 1 },
}));
