import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SIGN_GUIDES } from '../../helpers/checklist/signGuides';
import type { SignProgress } from '../../helpers/checklist/signProgress';
import { createThemedStyles } from '../../styles/theme';
import { radii, SCREEN_MARGIN, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Illustration } from '../common/Illustration';
import { Touchable } from '../common/Touchable';
import { SIGN_ILLUSTRATIONS } from './signAppearance';
import { StatusBadge } from './StatusBadge';

function GuideSection({ title, text }: { title: string; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText variant="overline" color="accentText" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{text}</AppText>
    </View>
  );
}

type Props = SignProgress & { actions: ReactNode };

/** The illustration and the guide. Once the sign has entries, most of the guide collapses. */
export function SignOverview({ sign, status, entries, actions }: Props): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const guide = SIGN_GUIDES[sign];
  const isCollapsible = entries.length > 0;
  const toggleLabel = isExpanded ? 'Show less' : 'More about this sign';
  return (
    <View>
      <Illustration source={SIGN_ILLUSTRATIONS[sign]} resizeMode="cover" style={styles.hero} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="display" role="heading" style={styles.shrinkable}>
            {guide.name}
          </AppText>
          <StatusBadge status={status} />
        </View>
        <GuideSection title="Where to look" text={guide.whereToLook} />
        {(isExpanded || !isCollapsible) && (
          <>
            <GuideSection title="What it looks like" text={guide.appearance} />
            <GuideSection title="How to test it" text={guide.howToTest} />
            <GuideSection title="Often confused with" text={guide.confusedWith} />
          </>
        )}
        {isCollapsible && (
          <Touchable
            label={toggleLabel}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <AppText variant="label" color="primary" style={styles.shrinkable}>
              {toggleLabel}
            </AppText>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" size={16} />
          </Touchable>
        )}
        {actions}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { aspectRatio: 8 / 5 },
  content: {
    gap: spacing.md,
    marginTop: -spacing.xl,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radii.photo,
    borderTopRightRadius: radii.photo,
    backgroundColor: colors.background,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  section: { gap: spacing.xs },
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
}));
