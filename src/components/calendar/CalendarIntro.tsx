import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import termiteSwarmer from '../../../assets/illustrations/termite-swarmer.png';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card, RowGroup } from '../common/Card';
import { Illustration } from '../common/Illustration';
import { ListRow } from '../common/ListRow';
import { ZipForm } from './ZipForm';

const DISC_WINDOW_FRACTION = 0.28;

/** The calendar before a ZIP code is saved. */
export function CalendarIntro(): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const discSize = useWindowDimensions().width * DISC_WINDOW_FRACTION;
  return (
    <>
      <View style={styles.hero}>
        <View style={styles.heroText}>
          <AppText variant="title" color="onHeader" role="heading">
            Know your swarm season
          </AppText>
          <AppText variant="caption" color="onHeaderSecondary">
            See when termites fly near you. It’s always free.
          </AppText>
        </View>
        {!isLargeText && (
          <View style={[styles.disc, { width: discSize, height: discSize }]}>
            <Illustration source={termiteSwarmer} style={styles.illustration} />
          </View>
        )}
      </View>
      <Card>
        <ZipForm submitLabel="Show my calendar" />
      </Card>
      <RowGroup>
        <ListRow
          icon={Gauge}
          title="Your termite pressure"
          description="And what it means for your home"
        />
        <ListRow
          icon={CalendarDays}
          title="Local flight months"
          description="For the species that live near you"
        />
        <ListRow
          icon={Bell}
          tone="accent"
          title="One reminder a season"
          description="A week before swarms begin"
        />
      </RowGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.photo,
    backgroundColor: colors.header,
  },
  heroText: { flex: 1, gap: spacing.xs },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.illustrationDisc,
  },
  illustration: { width: '92%', height: '92%' },
}));
