import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { PRESSURE_NAMES, pressureSchema, type Zone } from '../../types/zone';
import { AppText } from '../common/AppText';

const LEVELS = pressureSchema.options;
const FIRST_STEP_HEIGHT = 8;
const STEP_HEIGHT_INCREMENT = 4;

type Props = { zone: Zone };

export function PressureCard({ zone }: Props): ReactElement {
  const styles = useStyles();
  const levelNumber = LEVELS.indexOf(zone.pressure) + 1;
  return (
    <View style={styles.card}>
      <View
        accessible
        role="heading"
        aria-label={`Termite pressure here: ${zone.name}, level ${levelNumber} of ${LEVELS.length}`}
        style={styles.heading}
      >
        <AppText variant="overline" color="onHeaderSecondary">
          Termite pressure here
        </AppText>
        <AppText variant="display" color="onHeader">
          {zone.name}
        </AppText>
      </View>
      <View aria-hidden style={styles.scale}>
        {LEVELS.map((level, index) => (
          <View key={level} style={styles.level}>
            <View style={styles.stepFrame}>
              <View
                style={[
                  styles.step,
                  level === zone.pressure && styles.activeStep,
                  { height: FIRST_STEP_HEIGHT + index * STEP_HEIGHT_INCREMENT },
                ]}
              />
            </View>
            <AppText
              variant="footnote"
              color={level === zone.pressure ? 'accent' : 'onHeaderSecondary'}
              maxFontScale={1}
              isCentered
              style={styles.levelName}
            >
              {PRESSURE_NAMES[level]}
            </AppText>
          </View>
        ))}
      </View>
      <AppText color="onHeader">{zone.meaning}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.photo,
    backgroundColor: colors.header,
  },
  heading: { gap: 2 },
  scale: { flexDirection: 'row', gap: spacing.xs },
  level: { flex: 1, gap: spacing.xs },
  stepFrame: {
    height: FIRST_STEP_HEIGHT + (LEVELS.length - 1) * STEP_HEIGHT_INCREMENT,
    justifyContent: 'flex-end',
  },
  step: { borderRadius: 5, backgroundColor: colors.onHeaderSecondary, opacity: 0.45 },
  activeStep: { backgroundColor: colors.accent, opacity: 1 },
  // Narrow enough that every name takes two lines.
  levelName: { alignSelf: 'center', maxWidth: 57 },
}));
