import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import homeHero from '../../../assets/illustrations/home-hero.png';
import { createThemedStyles } from '../../styles/theme';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { useIsNarrowWindow } from '../../styles/useIsNarrowWindow';
import { AppText } from '../common/AppText';
import { Illustration } from '../common/Illustration';

const HERO_ASPECT_RATIO = 390 / 210;
/** Keeps the two scan buttons above the fold on a short phone. */
const MAX_HERO_HEIGHT_FRACTION = 0.28;

const SPECIMENS = [
  { name: 'Termite swarmer', trait: 'Four equal wings' },
  { name: 'Flying ant', trait: 'Two big, two small' },
];

export function HomeHero(): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const titleVariant = useIsNarrowWindow() ? 'title' : 'display';
  const heroWidth = Math.min(width, height * MAX_HERO_HEIGHT_FRACTION * HERO_ASPECT_RATIO);
  return (
    <View style={styles.hero}>
      <View style={[styles.overscroll, { height, top: -height }]} />
      <AppText
        variant={titleVariant}
        color="onHeader"
        role="heading"
        isCentered
        style={styles.title}
      >
        Termite or flying ant?
      </AppText>
      <Illustration
        source={homeHero}
        style={{ width: heroWidth, height: heroWidth / HERO_ASPECT_RATIO }}
      />
      <View style={[styles.specimens, { width: heroWidth }]}>
        {SPECIMENS.map(({ name, trait }) => (
          <View key={name} accessible style={styles.specimen}>
            <AppText variant="speciesName" color="onHeader" isCentered maxFontScale={1.6}>
              {name}
            </AppText>
            <AppText variant="caption" color="onHeaderSecondary" isCentered maxFontScale={1.6}>
              {trait}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    alignItems: 'center',
    marginBottom: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.header,
  },
  // Fills the gap that opens above the hero when iOS bounces the scroll view.
  overscroll: { position: 'absolute', width: '100%', backgroundColor: colors.header },
  title: { marginBottom: spacing.xs, paddingHorizontal: SCREEN_MARGIN },
  specimens: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  specimen: { flex: 1 },
}));
