import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

export const GLYPH_COLUMN_WIDTH = 46;

type Props = {
  title?: string;
  /** The termite and ant drawings, below the title. Large text drops them to leave room for words. */
  glyphs?: ReactNode;
  /** One per model. */
  cells: ReactNode[];
  hasFilledCells?: boolean;
  /** Makes a screen reader speak the row as one sentence. */
  accessibilityLabel?: string;
};

/** A row of the feature table. With large text, the title has a line of its own. */
export function TableRow({
  title,
  glyphs,
  cells,
  hasFilledCells = false,
  accessibilityLabel,
}: Props): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      aria-hidden={accessibilityLabel === undefined}
      style={styles.row}
    >
      <View style={styles.leading}>
        {title !== undefined && <AppText variant="headline">{title}</AppText>}
        {glyphs && !isLargeText && <View style={styles.glyphs}>{glyphs}</View>}
      </View>
      <View style={styles.cells}>
        {cells.map((cell, index) => (
          <View key={index} style={[styles.cell, hasFilledCells && styles.filledCell]}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    columnGap: spacing.xs,
    paddingLeft: isLargeText ? 10 : 14,
    paddingRight: 10,
    paddingVertical: 10,
  },
  leading: {
    width: isLargeText ? '100%' : '34%',
    minWidth: 2 * GLYPH_COLUMN_WIDTH,
    justifyContent: 'center',
    gap: spacing.xs,
  },
  glyphs: { flexDirection: 'row' },
  cells: { flex: isLargeText ? undefined : 1, flexDirection: 'row', gap: 6 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  filledCell: {
    marginTop: isLargeText ? spacing.xs : 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
}));
