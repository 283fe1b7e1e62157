import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { getTextStyle } from '../../styles/typography';
import { AppText } from './AppText';

const BULLET_SIZE = 6;

export function BulletList({ points }: { points: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {points.map((point) => (
        <View key={point} style={styles.point}>
          <View style={styles.bullet} />
          <AppText style={styles.text}>{point}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  list: { gap: 10 },
  point: { flexDirection: 'row', gap: spacing.md },
  bullet: {
    width: BULLET_SIZE,
    height: BULLET_SIZE,
    marginTop: (getTextStyle('body', fontScale).lineHeight - BULLET_SIZE) / 2,
    borderRadius: radii.full,
    backgroundColor: colors.chartHighlight,
  },
  text: { flex: 1 },
}));
