import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VERDICT_LABELS } from '../../helpers/format/scanLabels';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { useIsNarrowWindow } from '../../styles/useIsNarrowWindow';
import type { Verdict } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { VERDICT_APPEARANCES } from '../common/verdictAppearance';

type Props = {
  verdict: Verdict;
  subject: string;
  time: string;
  thumbnail: ReactNode;
  trailing?: ReactNode;
};

/** The content of a history row. */
export function ScanSummary({ verdict, subject, time, thumbnail, trailing }: Props): ReactElement {
  const { isLargeText } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const isStacked = isLargeText && isNarrow;
  const { icon, tone } = VERDICT_APPEARANCES[verdict];
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <View style={styles.thumbnail}>{thumbnail}</View>
      <View style={styles.text}>
        <Badge label={VERDICT_LABELS[verdict]} tone={tone} icon={icon} maxFontScale={1.6} />
        <AppText variant="headline">{subject}</AppText>
        <AppText variant="caption" color="textSecondary">
          {time}
        </AppText>
      </View>
      {!isLargeText && trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 7 },
  column: { gap: spacing.sm, padding: spacing.md },
  thumbnail: { width: 72, height: 72, borderRadius: radii.thumbnail, overflow: 'hidden' },
  text: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 2 },
});
