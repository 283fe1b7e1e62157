import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import premiumHero from '../../../assets/illustrations/premium-hero.png';
import { createThemedStyles } from '../../styles/theme';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Illustration } from '../common/Illustration';
import { Screen } from '../common/Screen';
import { PaywallHeader } from './PaywallHeader';

/** On a shorter screen the illustration moves into the header, so that both plans stay in view. */
const MIN_REGULAR_SCREEN_HEIGHT = 640;

type Props = {
  title: string;
  subtitle: string;
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
  onClose: () => void;
};

export function PaywallLayout({
  title,
  subtitle,
  headerAction,
  footer,
  children,
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isCompact = height < MIN_REGULAR_SCREEN_HEIGHT;
  const hero = (
    <View style={styles.hero}>
      <View style={[styles.overscroll, { height, top: -height }]} />
      {!isCompact && <Illustration source={premiumHero} style={styles.illustration} />}
      <AppText
        variant={isCompact ? 'title' : 'display'}
        color="onHeader"
        role="heading"
        isCentered
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText color="onHeaderSecondary" isCentered style={styles.text}>
        {subtitle}
      </AppText>
    </View>
  );
  return (
    <Screen
      header={
        <PaywallHeader action={headerAction} onClose={onClose}>
          {isCompact && <Illustration source={premiumHero} style={styles.headerIllustration} />}
        </PaywallHeader>
      }
      hero={hero}
      footer={footer}
      contentStyle={styles.content}
      isStatusBarOverDark
    >
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The hero takes the height that the content leaves.
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    marginBottom: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.header,
  },
  // Fills the gap that opens above the hero when iOS bounces the scroll view.
  overscroll: { position: 'absolute', width: '100%', backgroundColor: colors.header },
  illustration: { flexGrow: 1, minHeight: 84, maxHeight: 220 },
  headerIllustration: { width: 88, height: 44 },
  text: { paddingHorizontal: SCREEN_MARGIN },
  content: { flexGrow: 0, paddingBottom: spacing.xs },
}));
