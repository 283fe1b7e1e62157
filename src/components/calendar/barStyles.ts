import { createThemedStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';

/** The three kinds of bar in the month strip, shared by its tracks and its legend. */
export const useBarStyles = createThemedStyles(({ colors }) => ({
  local: { borderRadius: radii.full, backgroundColor: colors.primary },
  additional: { borderRadius: radii.full, backgroundColor: colors.chartSecondary },
  absent: {
    borderRadius: radii.full,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceMuted,
  },
}));
