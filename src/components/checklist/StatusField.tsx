import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STATUS_LABELS } from '../../helpers/checklist/signProgress';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { TONES } from '../../styles/tones';
import type { SignStatus } from '../../types/checklist';
import { AppText } from '../common/AppText';
import { Columns } from '../common/Columns';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { STATUS_APPEARANCES } from './signAppearance';

const STATUS_OPTIONS: SignStatus[] = ['found', 'not_found', 'unchecked'];

type Props = { status: SignStatus; onChange: (status: SignStatus) => void };

export function StatusField({ status, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderOption(option: SignStatus): ReactElement {
    const isSelected = option === status;
    const { icon, tone } = STATUS_APPEARANCES[option];
    const { fill, content } = TONES[tone];
    const color = isSelected ? content : 'textSecondary';
    return (
      <Touchable
        key={option}
        role="radio"
        label={STATUS_LABELS[option]}
        aria-checked={isSelected}
        onPress={() => onChange(option)}
        style={[
          styles.option,
          isSelected && { backgroundColor: colors[fill], borderColor: colors[content] },
        ]}
      >
        <Icon icon={icon} color={color} />
        <AppText variant="label" color={color}>
          {STATUS_LABELS[option]}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Status" style={styles.field}>
      <AppText variant="label" color="textSecondary">
        Status
      </AppText>
      <Columns gap={spacing.sm}>{STATUS_OPTIONS.map(renderOption)}</Columns>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  field: { gap: 6 },
  option: {
    flexDirection: isLargeText ? 'row' : 'column',
    alignItems: 'center',
    justifyContent: 'center',
    gap: isLargeText ? spacing.sm : spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.thumbnail,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
