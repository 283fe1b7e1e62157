import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { useIsNarrowWindow } from '../../styles/useIsNarrowWindow';
import { AppText } from '../common/AppText';
import { useCardStyles } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

type Props = {
  icon: LucideIcon;
  title: string;
  caption: string;
  /** Drawn before the caption. */
  captionAccessory?: ReactNode;
  onPress: () => void;
};

export function ToolTile({ icon, title, caption, captionAccessory, onPress }: Props): ReactElement {
  const cardStyles = useCardStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable
      label={`${title}, ${caption}`}
      onPress={onPress}
      style={[cardStyles.surface, styles.tile, isNarrow && styles.narrowTile]}
    >
      <IconTile icon={icon} size={isNarrow ? 30 : 40} />
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <View style={styles.caption}>
          {captionAccessory}
          <AppText
            variant={isNarrow ? 'footnote' : 'caption'}
            color="textSecondary"
            style={styles.captionText}
          >
            {caption}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  narrowTile: { gap: spacing.sm, paddingLeft: 10 },
  text: { flex: 1 },
  captionText: { flexShrink: 1 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
});
