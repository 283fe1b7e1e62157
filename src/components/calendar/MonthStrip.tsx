import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildSpeciesRows } from '../../helpers/calendar/speciesRows';
import { spacing } from '../../styles/tokens';
import type { SavedLocation } from '../../types/zone';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { useBarStyles } from './barStyles';
import { MonthAxis } from './MonthAxis';
import { SpeciesTrack } from './SpeciesTrack';

const RARE_TERMITES_NOTICE = {
  title: 'No swarm window here',
  message: 'Termites are too rare here to have a season, so there is no reminder to set.',
};

const UNKNOWN_SEASON_NOTICE = {
  title: 'No swarm window on record',
  message:
    'Termites live here, but we have no flight months for the local species. Keep watch all year.',
};

type Props = { location: SavedLocation; now: Date };

export function MonthStrip({ location: { zone, speciesWindows }, now }: Props): ReactElement {
  const rows = buildSpeciesRows(speciesWindows);
  return (
    <Card style={styles.card}>
      <AppText variant="title" role="heading">
        When they fly
      </AppText>
      {speciesWindows.length === 0 && (
        <Notice
          tone="accent"
          icon={CalendarOff}
          {...(zone.pressure === 'none_slight' ? RARE_TERMITES_NOTICE : UNKNOWN_SEASON_NOTICE)}
        />
      )}
      <MonthAxis now={now} />
      {rows.map((row) => (
        <SpeciesTrack key={row.key} row={row} now={now} />
      ))}
      {rows.some((row) => row.additionalRanges.length > 0) && <Legend />}
    </Card>
  );
}

/** Hidden from screen readers, which hear the same distinction in each row's sentence. */
function Legend(): ReactElement {
  const barStyles = useBarStyles();
  const entries = [
    { label: 'Swarm window', barStyle: barStyles.local },
    { label: 'Also seen here', barStyle: barStyles.additional },
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, barStyle }) => (
        <View key={label} style={styles.legendEntry}>
          <View style={[styles.swatch, barStyle]} />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 18, height: 10 },
});
