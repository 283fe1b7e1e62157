import type { ReactElement } from 'react';
import { View } from 'react-native';
import sampleBag from '../../../assets/illustrations/sample-bag.png';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { useIsNarrowWindow } from '../../styles/useIsNarrowWindow';
import { AppText } from '../common/AppText';
import { Illustration } from '../common/Illustration';

export function GuidanceHero(): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.hero}>
      <View style={styles.text}>
        <AppText variant={isNarrow ? 'title' : 'display'} color="onHeader" role="heading">
          You have time
        </AppText>
        <AppText color="onHeaderSecondary">
          Swarmers don’t bite or eat wood, and damage builds over months, not days.
        </AppText>
      </View>
      {!isLargeText && (
        <Illustration source={sampleBag} style={isNarrow ? styles.narrowBag : styles.bag} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: isLargeText ? spacing.lg : spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.photo,
    backgroundColor: colors.header,
  },
  text: { flex: 1, gap: 6, paddingVertical: spacing.xs },
  bag: { width: 124, height: 128 },
  narrowBag: { width: 96, height: 100 },
}));
