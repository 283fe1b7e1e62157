import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../helpers/app/appContext';
import { useNow } from '../../helpers/app/useNow';
import { describeOutlook } from '../../helpers/calendar/calendarText';
import { getSwarmOutlook } from '../../helpers/calendar/swarmWindows';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { useIsNarrowWindow } from '../../styles/useIsNarrowWindow';
import type { SavedLocation } from '../../types/zone';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { SeasonChart } from './SeasonChart';

function getCardText(
  location: SavedLocation | null,
  now: Date,
): { caption: string; title: string } {
  if (!location) return { caption: 'When do termites swarm near you?', title: 'Add your ZIP code' };
  const outlook = getSwarmOutlook(location.speciesWindows, now);
  const subject = outlook.status === 'upcoming' ? 'Next swarm window' : 'Swarm window';
  return { caption: `${subject} · ${location.zip}`, title: describeOutlook(outlook) };
}

export function NextWindowCard(): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const navigation = useNavigation();
  const { location } = useStore(useStores().location);
  const now = useNow();
  const { caption, title } = getCardText(location, now);
  return (
    <Touchable
      label={`${caption} ${title}`}
      onPress={() => navigation.navigate('Calendar')}
      style={styles.card}
    >
      <View style={styles.text}>
        <AppText variant="label" color="accentText">
          {caption}
        </AppText>
        <AppText variant="headline">{title}</AppText>
      </View>
      {location && !isLargeText && !isNarrow ? (
        <SeasonChart windows={location.speciesWindows} now={now} />
      ) : (
        <Icon icon={ChevronRight} color="accentText" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentContainer,
  },
  text: { flex: 1, gap: 2 },
}));
