import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getReferenceLabel } from '../../helpers/format/scanLabels';
import { createThemedStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import type { FeatureName } from '../../types/feature';
import type { ScanMode, ScanSetup } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Columns } from '../common/Columns';
import { FEATURE_GLYPHS } from '../common/featureGlyphs';
import { Illustration } from '../common/Illustration';
import { ReferenceImage } from '../scale/ReferenceImage';

const IMAGE_SIZE = 36;

const REQUIRED_FEATURES: Record<ScanMode, { feature: FeatureName; label: string }[]> = {
  insect: [
    { feature: 'antennae', label: 'Antennae' },
    { feature: 'waist', label: 'Waist' },
  ],
  wings: [
    { feature: 'wings', label: '2–3 wings' },
    { feature: 'wingShape', label: 'Wing tips' },
  ],
};

/** The same list as one sentence, for a window without room for the card. */
export function describeRequiredDetails(setup: ScanSetup): string {
  const featureLabels = REQUIRED_FEATURES[setup.mode].map(({ label }) => label);
  const details = `${featureLabels.join(', ')} and ${getReferenceLabel(setup)}`;
  return `Must show ${details.toLowerCase()}`;
}

function Detail({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      {children}
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

type Props = { setup: ScanSetup };

/** Lists what the models must be able to see. */
export function RequiredDetails({ setup }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="textSecondary" isCentered>
        Must be in the frame, and sharp
      </AppText>
      <Columns gap={spacing.sm}>
        {REQUIRED_FEATURES[setup.mode].map(({ feature, label }) => (
          <Detail key={feature} label={label}>
            <Illustration
              source={FEATURE_GLYPHS[feature].termite}
              tint="primary"
              style={styles.glyph}
            />
          </Detail>
        ))}
        <Detail label={getReferenceLabel(setup)}>
          <ReferenceImage scaleRef={setup.scaleRef} coinType={setup.coinType} size={IMAGE_SIZE} />
        </Detail>
      </Columns>
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  detail: {
    flexDirection: isLargeText ? 'row' : 'column',
    alignItems: 'center',
    gap: isLargeText ? spacing.md : spacing.xs,
  },
  label: { flexShrink: 1, textAlign: isLargeText ? 'left' : 'center' },
  glyph: { width: IMAGE_SIZE, height: IMAGE_SIZE },
}));
