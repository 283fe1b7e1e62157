import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countOpenWindows, getMonthNumber, MONTHS } from '../../helpers/calendar/swarmWindows';
import { createThemedStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import type { SpeciesWindow } from '../../types/zone';

const BAR_HEIGHTS = { none: 8, one: 22, several: 30 };

function getBarHeight(openWindowCount: number): number {
  if (openWindowCount === 0) return BAR_HEIGHTS.none;
  return openWindowCount === 1 ? BAR_HEIGHTS.one : BAR_HEIGHTS.several;
}

type Props = { windows: SpeciesWindow[]; now: Date };

/** A decorative bar per month, taller where more windows are open. */
export function SeasonChart({ windows, now }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.chart}>
      {MONTHS.map((month) => {
        const openWindowCount = countOpenWindows(windows, month);
        return (
          <View
            key={month}
            style={[
              styles.bar,
              openWindowCount === 0 && styles.emptyBar,
              month === getMonthNumber(now) && styles.currentBar,
              { height: getBarHeight(openWindowCount) },
            ]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { width: '32%', maxWidth: 106, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, borderRadius: radii.full, backgroundColor: colors.chartHighlight },
  emptyBar: { opacity: 0.3 },
  currentBar: { backgroundColor: colors.primary, opacity: 1 },
}));
