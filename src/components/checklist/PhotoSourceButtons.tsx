import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import type { PhotoSource } from '../../helpers/checklist/useDraftPhotos';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Columns } from '../common/Columns';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';

const SOURCES: { source: PhotoSource; label: string; icon: LucideIcon }[] = [
  { source: 'camera', label: 'Camera', icon: Camera },
  { source: 'gallery', label: 'Gallery', icon: Images },
];

type Props = { pendingSource: PhotoSource | null; onPress: (source: PhotoSource) => void };

export function PhotoSourceButtons({ pendingSource, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Columns gap={spacing.sm}>
      {SOURCES.map(({ source, label, icon }) => (
        <Touchable
          key={source}
          label={label}
          disabled={pendingSource !== null}
          aria-busy={pendingSource === source}
          onPress={() => onPress(source)}
          style={styles.button}
        >
          {pendingSource === source ? <Spinner /> : <Icon icon={icon} color="primary" />}
          <AppText variant="headline" color="primary">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Columns>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
}));
