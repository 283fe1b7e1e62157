import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { useIsNarrowForText } from '../../styles/useIsNarrowForText';
import { AppText } from '../common/AppText';

export const GLYPH_COLUMN_WIDTH = 40;
const MODEL_COLUMN_WIDTH = 80;

type Props = {
  title?: string;
  /** The termite and ant columns. Large text drops them to leave room for the words. */
  glyphs?: ReactNode;
  /** One per model. */
  cells: ReactNode[];
  /** Makes a screen reader speak the row as one sentence. */
  accessibilityLabel?: string;
};

/** A row of the feature table. In a narrow window the title has a line of its own. */
export function TableRow({ title, glyphs, cells, accessibilityLabel }: Props): ReactElement {
  const { isLargeText } = useTheme();
  const isStacked = useIsNarrowForText() || isLargeText;
  const isTitleAbove = isStacked && (isLargeText || Boolean(glyphs));
  const titleText = title !== undefined && <AppText variant="headline">{title}</AppText>;
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      aria-hidden={accessibilityLabel === undefined}
      style={styles.row}
    >
      {isTitleAbove && titleText}
      <View style={styles.columns}>
        {!isLargeText && (
          <View style={[styles.leading, isStacked ? styles.stackedLeading : styles.flexible]}>
            {!isTitleAbove && <View style={styles.flexible}>{titleText}</View>}
            {glyphs}
          </View>
        )}
        {cells.map((cell, index) => (
          <View key={index} style={[styles.cell, isStacked ? styles.flexible : styles.fixedCell]}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingLeft: 14, paddingRight: 6, paddingVertical: 10 },
  columns: { flexDirection: 'row', alignItems: 'center' },
  leading: { flexDirection: 'row', alignItems: 'center' },
  stackedLeading: { width: 2 * GLYPH_COLUMN_WIDTH },
  flexible: { flex: 1 },
  cell: { alignItems: 'center' },
  fixedCell: { width: MODEL_COLUMN_WIDTH },
});
