import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatEntryCount } from '../../helpers/checklist/entryText';
import { SIGN_GUIDES } from '../../helpers/checklist/signGuides';
import { STATUS_LABELS, type SignProgress } from '../../helpers/checklist/signProgress';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { useCardStyles } from '../common/Card';
import { Icon } from '../common/Icon';
import { Illustration } from '../common/Illustration';
import { Touchable } from '../common/Touchable';
import { SIGN_ILLUSTRATIONS } from './signAppearance';
import { StatusBadge } from './StatusBadge';

export function SignRow({ sign, status, entries }: SignProgress): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const { isLargeText } = useTheme();
  const { name, summary } = SIGN_GUIDES[sign];
  // A single "not found" is only the mark that the badge already shows.
  const isCountShown = entries.length > (status === 'not_found' ? 1 : 0);
  const entryCount = isCountShown ? formatEntryCount(entries.length) : null;
  return (
    <Touchable
      label={[name, STATUS_LABELS[status], entryCount].filter(Boolean).join(', ')}
      accessibilityHint={summary}
      onPress={() => navigation.navigate('SignDetail', { sign })}
      style={[cardStyles.surface, styles.card]}
    >
      <Illustration
        source={SIGN_ILLUSTRATIONS[sign]}
        resizeMode="cover"
        style={isLargeText ? styles.banner : styles.thumbnail}
      />
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="titleSmall">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
          <View style={styles.status}>
            <StatusBadge status={status} />
            {entryCount && (
              <AppText variant="caption" color="textSecondary">
                {entryCount}
              </AppText>
            )}
          </View>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  card: { flexDirection: isLargeText ? 'column' : 'row', gap: 6, padding: 7 },
  thumbnail: { width: '32%', minHeight: 86, borderRadius: radii.thumbnail },
  banner: { aspectRatio: 2, borderRadius: radii.thumbnail },
  body: {
    flex: isLargeText ? undefined : 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, gap: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: 6,
  },
}));
