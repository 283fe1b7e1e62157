import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ModelName } from '../../helpers/result/modelReadings';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const TRACK_PADDING = 3;

type Props = { names: ModelName[]; selectedName: ModelName; onSelect: (name: ModelName) => void };

export function ModelSwitch({ names, selectedName, onSelect }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Marks on the photo" style={styles.track}>
      {names.map((name) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="radio"
            label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(name)}
            style={styles.target}
          >
            <View style={[styles.option, isSelected && styles.selectedOption]}>
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'textSecondary'}>
                {name}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: TRACK_PADDING },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
