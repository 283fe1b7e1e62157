import type { LucideIcon } from 'lucide-react-native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListIcon from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { summarizeVerdict } from '../../helpers/result/verdictSummary';
import { useTheme } from '../../styles/theme';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';
import type { Scan } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { VERDICT_APPEARANCES } from '../common/verdictAppearance';
import { REASON_ICONS } from './reasonIcons';
import { VerdictChip } from './VerdictChip';

/** How far the colored backdrop reaches behind the first card. */
const CARD_OVERLAP = 76;
const OVERSCROLL_HEIGHT = 600;

function getHeadlineIcon({ reasonCodes }: Scan): LucideIcon {
  const [reasonCode] = reasonCodes;
  if (!reasonCode) return CheckCheck;
  return reasonCodes.length === 1 ? REASON_ICONS[reasonCode] : ListIcon;
}

type Props = { scan: Scan; dateText?: string };

export function VerdictHero({ scan, dateText }: Props): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { headline, message } = summarizeVerdict(scan);
  const backgroundColor = colors[VERDICT_APPEARANCES[scan.verdict].backdrop];
  return (
    <View style={styles.hero}>
      <View style={[styles.backdrop, { backgroundColor }]} />
      {dateText !== undefined && (
        <AppText variant="label" color="textSecondary" isCentered>
          {dateText}
        </AppText>
      )}
      <VerdictChip verdict={scan.verdict} />
      <View style={styles.summary}>
        <View style={styles.headline}>
          {!isLargeText && <Icon icon={getHeadlineIcon(scan)} />}
          <AppText variant="button" isCentered style={styles.headlineText}>
            {headline}
          </AppText>
        </View>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
  backdrop: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    right: 0,
    bottom: -CARD_OVERLAP,
    left: 0,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  summary: { gap: spacing.xs },
  headline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  headlineText: { flexShrink: 1 },
});
