import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import actionInsect from '../../../assets/illustrations/action-insect.png';
import tipHead from '../../../assets/illustrations/tip-head.png';
import tipWings from '../../../assets/illustrations/tip-wings.png';
import { formatCount } from '../../helpers/format/formatCount';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../common/Illustration';
import { ListRow } from '../common/ListRow';
import { PageTitle } from '../common/PageTitle';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScanSummary } from './ScanSummary';

const EXAMPLES = [
  { verdict: 'TERMITE', subject: 'Wings · 9.5 mm', time: 'April 21, 11:15 AM', image: tipWings },
  {
    verdict: 'FLYING_ANT',
    subject: 'Insect · 12 mm',
    time: 'April 2, 7:48 PM',
    image: actionInsect,
  },
  { verdict: 'NOT_SURE', subject: 'Insect · 10 mm', time: 'March 28, 9:05 AM', image: tipHead },
] as const;

type Props = { hiddenScanCount: number };

/** What a user without Premium sees instead of the history. */
export function HistoryTeaser({ hiddenScanCount }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const header = <ScreenHeader title="History" />;
  const footer = (
    <Button
      label="See Premium plans"
      icon={Sparkles}
      onPress={() => navigation.navigate('Paywall', { origin: 'history' })}
    />
  );

  // A former subscriber could mistake the examples for their own verdicts.
  if (hiddenScanCount > 0) {
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          illustration={actionInsect}
          title={`${formatCount(hiddenScanCount, 'saved scan')} still on this phone`}
          message="Nothing was deleted. Your history comes back with Premium."
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={footer}>
      <PageTitle
        title="Keep every result"
        subtitle="History is part of Premium. Save each check with its photo and markings."
      />
      <View aria-hidden style={styles.examples}>
        <AppText variant="overline" color="onHeaderSecondary">
          Example
        </AppText>
        {EXAMPLES.map(({ image, ...summary }) => (
          <RowGroup key={summary.verdict}>
            <ScanSummary
              {...summary}
              thumbnail={<Illustration source={image} style={styles.thumbnail} />}
            />
          </RowGroup>
        ))}
      </View>
      <RowGroup>
        <ListRow
          icon={CalendarClock}
          tone="accent"
          title="Show an inspector"
          description="What you found, and exactly when."
        />
        <ListRow
          icon={Smartphone}
          tone="accent"
          title="On this phone only"
          description="No account, and no copy in the cloud."
        />
      </RowGroup>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  examples: {
    gap: spacing.sm,
    padding: isLargeText ? spacing.sm : spacing.lg,
    paddingTop: spacing.lg,
    borderRadius: radii.photo,
    backgroundColor: colors.header,
  },
  thumbnail: { flex: 1, backgroundColor: colors.illustrationDisc },
}));
