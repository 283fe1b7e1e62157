import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';

type Props = { uri: string; style: StyleProp<ViewStyle> };

/** A user's photo, or a placeholder when its file is missing. */
export function PhotoImage({ uri, style }: Props): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {failedUri === uri ? (
        <View accessible role="img" aria-label="Photo missing">
          <Icon icon={ImageOff} color="textSecondary" size={24} />
        </View>
      ) : (
        <Image
          testID="photo"
          source={{ uri }}
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
