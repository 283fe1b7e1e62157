import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/Card';
import { FIRST_STEPS } from './guidanceContent';

export function FirstSteps(): ReactElement {
  const styles = useStyles();
  return (
    <RowGroup>
      {FIRST_STEPS.map(({ title, text }, index) => (
        <View key={title} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="titleSmall" color="onAccent" maxFontScale={1.3}>
              {index + 1}
            </AppText>
          </View>
          <View style={styles.text}>
            <AppText variant="headline">{title}</AppText>
            <AppText color="textSecondary">{text}</AppText>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  step: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.md, padding: spacing.lg },
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  text: { flexShrink: 1, gap: 2 },
}));
