import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

export const FRAME_RADIUS = 18;

const STROKE_WIDTH = 4;
const ARM_LENGTH = 34;

type Props = { side: number };

/** The four corner marks of the square frame. It fills its parent, whose size is `side`. */
export function FrameCorners({ side }: Props): ReactElement {
  const { colors } = useTheme();
  const inset = STROKE_WIDTH / 2;
  const radius = FRAME_RADIUS - inset;
  const cornerPath = `M${inset} ${ARM_LENGTH}V${FRAME_RADIUS}a${radius} ${radius} 0 0 1 ${radius} ${-radius}H${ARM_LENGTH}`;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={side} height={side}>
        {[0, 90, 180, 270].map((degrees) => (
          <Path
            key={degrees}
            d={cornerPath}
            transform={`rotate(${degrees} ${side / 2} ${side / 2})`}
            fill="none"
            stroke={colors.onPhotoLabel}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { position: 'absolute', pointerEvents: 'none' } });
