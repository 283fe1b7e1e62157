import type { ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageSourcePropType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';

type Props = {
  source: ImageSourcePropType;
  /** Must give both dimensions, or one and an aspect ratio. */
  style: StyleProp<ViewStyle>;
  resizeMode?: 'contain' | 'cover';
  /** For the single-color feature glyphs. */
  tint?: ColorName;
};

/** A decorative image from assets/illustrations. */
export function Illustration({ source, style, resizeMode = 'contain', tint }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        source={source}
        resizeMode={resizeMode}
        tintColor={tint && colors[tint]}
        fadeDuration={0}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
