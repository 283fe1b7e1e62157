import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function MissingPhoto(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      <Icon icon={ImageOff} color="textSecondary" size={32} />
      <AppText variant="headline" isCentered>
        Photo missing
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        It’s no longer on this phone. What the models saw is still below.
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxxl,
    borderTopLeftRadius: radii.photo,
    borderTopRightRadius: radii.photo,
    backgroundColor: colors.surfaceMuted,
  },
}));
