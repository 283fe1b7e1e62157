import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SCALE_REF_LABELS } from '../../helpers/format/scanLabels';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { scaleRefSchema, type ScaleRef } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Columns } from '../common/Columns';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ReferenceImage } from './ReferenceImage';

type Props = { value: ScaleRef | null; onChange: (scaleRef: ScaleRef) => void };

export function ReferencePicker({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Scale reference">
      <Columns gap={spacing.sm}>
        {scaleRefSchema.options.map((scaleRef) => (
          <Touchable
            key={scaleRef}
            role="radio"
            label={SCALE_REF_LABELS[scaleRef]}
            aria-checked={scaleRef === value}
            onPress={() => onChange(scaleRef)}
            style={[styles.option, scaleRef === value && styles.selected]}
          >
            <ReferenceImage scaleRef={scaleRef} size={58} />
            <AppText variant="label" style={styles.label}>
              {SCALE_REF_LABELS[scaleRef]}
            </AppText>
            {scaleRef === value && (
              <View style={styles.checkMark}>
                <Icon icon={Check} color="onPrimary" size={14} strokeWidth={3} />
              </View>
            )}
          </Touchable>
        ))}
      </Columns>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  option: {
    flexGrow: 1,
    flexDirection: isLargeText ? 'row' : 'column',
    alignItems: 'center',
    gap: isLargeText ? spacing.xl : spacing.sm,
    paddingHorizontal: isLargeText ? spacing.xl : spacing.xs,
    paddingVertical: isLargeText ? spacing.sm : 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    boxShadow: `inset 0px 0px 0px 1px ${colors.primary}`,
  },
  label: { flexShrink: 1, textAlign: isLargeText ? 'left' : 'center' },
  checkMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
