import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatInches } from '../../helpers/format/formatLength';
import type { ModelReading } from '../../helpers/result/modelReadings';
import {
  compareWings,
  summarizeWings,
  type ComparedWing,
} from '../../helpers/result/wingComparison';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

function WingBar({ wing }: { wing: ComparedWing }): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { name, ratio, isShort, lengthMm, lengthText } = wing;
  const bar = (
    <View style={styles.track}>
      <View style={[styles.bar, isShort && styles.shortBar, { width: `${ratio * 100}%` }]} />
    </View>
  );
  return (
    <View accessible role="group" aria-label={`${name}: ${lengthText}`} style={styles.wing}>
      <View style={styles.row}>
        <AppText variant="label" color="textSecondary" style={styles.name}>
          {name}
        </AppText>
        {!isLargeText && bar}
        <AppText variant="label" style={styles.length}>
          {lengthText}
          {lengthMm !== null && (
            <AppText
              variant="footnote"
              color="textSecondary"
            >{`  ${formatInches(lengthMm)}`}</AppText>
          )}
        </AppText>
      </View>
      {isLargeText && bar}
    </View>
  );
}

/** The selected model's wings, which have the same numbers as the labels on the photo. */
export function WingLengths({ reading }: { reading: ModelReading }): ReactElement {
  const styles = useStyles();
  const wings = compareWings(reading.features.wingMeasurements);
  const hasScale = wings.every(({ lengthMm }) => lengthMm !== null);
  const { finding, context } = summarizeWings(wings);
  return (
    <Section title="Wing lengths">
      <Card style={styles.card}>
        <AppText variant="overline" color="textSecondary">
          {hasScale
            ? `Measured by ${reading.name}`
            : `${reading.name}, as a percent of the longest`}
        </AppText>
        {wings.map((wing) => (
          <WingBar key={wing.name} wing={wing} />
        ))}
        <AppText variant="caption" color="textSecondary">
          <AppText variant="label">{finding}</AppText> {context}
        </AppText>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale, isLargeText }) => ({
  card: { gap: spacing.md },
  wing: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { minWidth: 50 * fontScale },
  length: isLargeText ? {} : { minWidth: 100 * fontScale, textAlign: 'right' },
  track: {
    flexGrow: 1,
    height: 14,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  bar: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
  shortBar: { backgroundColor: colors.chartHighlight },
}));
