import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { describeSpeciesRow, formatMonthRanges } from '../../helpers/calendar/calendarText';
import type { SpeciesRow } from '../../helpers/calendar/speciesRows';
import { getYearFraction, MONTHS } from '../../helpers/calendar/swarmWindows';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import type { MonthRange } from '../../types/zone';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { useBarStyles } from './barStyles';

const MONTH_WIDTH_PERCENT = 100 / MONTHS.length;
const MARKER_WIDTH = 3;
/** The window width, at normal text size, that fits a name, its months and the note in one line. */
const FULL_NOTE_MIN_WIDTH = 360;

type Props = { row: SpeciesRow; now: Date };

export function SpeciesTrack({ row, now }: Props): ReactElement {
  const styles = useStyles();
  const barStyles = useBarStyles();
  const { fontScale } = useTheme();
  const hasFullNote = useWindowDimensions().width / fontScale >= FULL_NOTE_MIN_WIDTH;
  const months = formatMonthRanges(row.ranges);
  const absenceNote = hasFullNote ? `${months} · not in your zone` : 'Not in your zone';
  return (
    <View accessible role="img" aria-label={describeSpeciesRow(row)} style={styles.row}>
      <View style={styles.labels}>
        <View style={styles.name}>
          <AppText
            variant={row.isLocal ? 'label' : 'caption'}
            color={row.isLocal ? 'textPrimary' : 'textSecondary'}
            style={styles.text}
          >
            {row.commonName}
          </AppText>
          {row.night && (
            <Badge
              label="night"
              icon={Moon}
              tone={row.isLocal ? 'primary' : 'neutral'}
              style={styles.badge}
            />
          )}
        </View>
        <AppText variant="footnote" color="textSecondary">
          {row.isLocal ? months : absenceNote}
        </AppText>
      </View>
      <View style={styles.track}>
        {MONTHS.map((month) => (
          <View key={month} style={styles.cell} />
        ))}
        {row.additionalRanges.map((range) => (
          <Bar key={range.startMonth} range={range} style={barStyles.additional} />
        ))}
        {row.ranges.map((range) => (
          <Bar
            key={range.startMonth}
            range={range}
            style={row.isLocal ? barStyles.local : barStyles.absent}
          />
        ))}
        <View style={[styles.todayMarker, { left: `${getYearFraction(now) * 100}%` }]} />
      </View>
    </View>
  );
}

type BarProps = { range: MonthRange; style: ViewStyle };

function Bar({ range: { startMonth, endMonth }, style }: BarProps): ReactElement {
  const styles = useStyles();
  const position: ViewStyle = {
    left: `${(startMonth - 1) * MONTH_WIDTH_PERCENT}%`,
    width: `${(endMonth - startMonth + 1) * MONTH_WIDTH_PERCENT}%`,
  };
  return (
    <View style={[styles.barFrame, position]}>
      <View style={[styles.bar, style]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  text: { flexShrink: 1 },
  badge: { gap: 3, paddingHorizontal: 7, paddingVertical: 0 },
  track: { height: 14, flexDirection: 'row' },
  cell: { flex: 1, marginHorizontal: 1, borderRadius: 3, backgroundColor: colors.surfaceMuted },
  // The fill hides the cells, whose corners would show around the rounded bar.
  barFrame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    paddingHorizontal: 1,
    backgroundColor: colors.surface,
  },
  bar: { flex: 1 },
  todayMarker: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.full,
    backgroundColor: colors.chartHighlight,
  },
}));
