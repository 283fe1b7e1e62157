import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import type { ScaleRef, ScanMode } from '../../types/scan';
import { AppText } from '../common/AppText';
import { useCardStyles } from '../common/Card';
import { Illustration } from '../common/Illustration';
import { PLACEMENT_IMAGES } from './referenceImages';

const TITLES: Record<ScanMode, string> = {
  insect: 'Lay it flat, right beside the insect',
  wings: 'Lay it flat, right beside the wings',
};

const INSTRUCTIONS: Record<ScaleRef, string> = {
  coin: 'Same surface, not touching. Take it from above.',
  ruler: 'Same surface, with two numbers in view.',
  mm_card: 'Same surface, with its numbers in view.',
};

type Props = { mode: ScanMode; scaleRef: ScaleRef };

/** Shows how the reference lies beside the subject. */
export function PlacementCard({ mode, scaleRef }: Props): ReactElement {
  const cardStyles = useCardStyles();
  return (
    <View style={cardStyles.surface}>
      <Illustration
        source={PLACEMENT_IMAGES[mode][scaleRef]}
        resizeMode="cover"
        style={styles.illustration}
      />
      <View style={styles.text}>
        <AppText variant="headline">{TITLES[mode]}</AppText>
        <AppText variant="caption" color="textSecondary">
          {INSTRUCTIONS[scaleRef]}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', aspectRatio: 350 / 240 },
  text: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
