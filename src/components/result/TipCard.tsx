import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getTips } from '../../helpers/result/tipText';
import { createThemedStyles } from '../../styles/theme';
import { CARD_SHADOW, radii, spacing } from '../../styles/tokens';
import { useIsNarrowForText } from '../../styles/useIsNarrowForText';
import type { Scan } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Illustration } from '../common/Illustration';
import { getTipIllustration } from './tipIllustrations';

type Props = { scan: Scan; action?: ReactNode };

export function TipCard({ scan, action }: Props): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowForText();
  const tips = getTips(scan);
  const isCompact = isNarrow || tips.length > 1;
  const heading = (
    <AppText variant="overline" color="accentText" role="heading">
      {scan.reasonCodes.includes('model_failed') ? 'Next step' : 'Photograph next'}
    </AppText>
  );
  return (
    <View style={styles.card}>
      {isCompact && heading}
      {tips.map(({ code, title, instruction }) => (
        <View key={code} style={styles.tip}>
          <Illustration
            source={getTipIllustration(code, scan)}
            style={[styles.illustration, isCompact && styles.compactIllustration]}
          />
          <View style={styles.text}>
            {!isCompact && heading}
            <AppText variant="titleSmall">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {instruction}
            </AppText>
          </View>
        </View>
      ))}
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: {
    gap: 14,
    padding: spacing.lg,
    borderRadius: radii.photo,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  tip: { flexDirection: isLargeText ? 'column' : 'row', gap: 14 },
  illustration: { width: 108, height: 108, borderRadius: radii.thumbnail },
  compactIllustration: { width: 80, height: 80 },
  text: { flexShrink: 1, gap: spacing.xs },
}));
