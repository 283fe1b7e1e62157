import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMonthDay, getMonthName } from '../../helpers/calendar/calendarText';
import { getMonthNumber, getYearFraction, MONTHS } from '../../helpers/calendar/swarmWindows';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

const MAX_FONT_SCALE = 1.3;
const BADGE_FRAME_WIDTH = 96;
/** Keeps the badge inside the card in January and December. */
const BADGE_EDGE_FRACTION = 0.09;

type Props = { now: Date };

export function MonthAxis({ now }: Props): ReactElement {
  const badgeFraction = Math.min(
    Math.max(getYearFraction(now), BADGE_EDGE_FRACTION),
    1 - BADGE_EDGE_FRACTION,
  );
  return (
    <View accessible role="img" aria-label={`Today is ${formatMonthDay(now)}`} style={styles.axis}>
      <View style={[styles.badgeFrame, { left: `${badgeFraction * 100}%` }]}>
        <Badge
          label="Today"
          tone="solidAccent"
          maxFontScale={MAX_FONT_SCALE}
          style={styles.badge}
        />
      </View>
      <View style={styles.months}>
        {MONTHS.map((month) => (
          <AppText
            key={month}
            variant={month === getMonthNumber(now) ? 'label' : 'caption'}
            color={month === getMonthNumber(now) ? 'textPrimary' : 'textSecondary'}
            maxFontScale={MAX_FONT_SCALE}
            isCentered
            style={styles.month}
          >
            {getMonthName(month).charAt(0)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { gap: spacing.xs },
  badgeFrame: {
    width: BADGE_FRAME_WIDTH,
    marginLeft: -BADGE_FRAME_WIDTH / 2,
    alignItems: 'center',
  },
  badge: { paddingVertical: 1 },
  months: { flexDirection: 'row' },
  month: { flex: 1 },
});
