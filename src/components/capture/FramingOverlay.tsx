import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getFrameRect } from '../../helpers/capture/frameGeometry';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import type { Rect, Size } from '../../types/geometry';
import type { ScanMode, ScanSetup } from '../../types/scan';
import { AppText } from '../common/AppText';
import { FRAME_RADIUS, FrameCorners } from './FrameCorners';
import { FramingGuides } from './FramingGuides';

const INSTRUCTIONS: Record<ScanMode, { title: string; detail: string }> = {
  insect: {
    title: 'Get the head and waist in view',
    detail: 'Hold steady, straight above the insect',
  },
  wings: { title: '2–3 wings flat, reference beside', detail: 'Wings only, with none overlapping' },
};

/** The height above the frame that two lines of the title need at 180%. */
const TALL_BAND_HEIGHT = 88;

/** Dark enough for a text contrast of 4.5:1 over a white surface. */
const SCRIM_OPACITY = 0.72;

/** The whole view, less the rounded frame, under the even-odd rule. */
function buildScrimPath(viewSize: Size, { x, y, width: side }: Rect): string {
  const arc = `a${FRAME_RADIUS} ${FRAME_RADIUS} 0 0 1`;
  const edge = side - 2 * FRAME_RADIUS;
  return [
    `M0 0H${viewSize.width}V${viewSize.height}H0Z M${x + FRAME_RADIUS} ${y}`,
    `h${edge} ${arc} ${FRAME_RADIUS} ${FRAME_RADIUS}`,
    `v${edge} ${arc} ${-FRAME_RADIUS} ${FRAME_RADIUS}`,
    `h${-edge} ${arc} ${-FRAME_RADIUS} ${-FRAME_RADIUS}`,
    `v${-edge} ${arc} ${FRAME_RADIUS} ${-FRAME_RADIUS}Z`,
  ].join(' ');
}

type Props = { setup: ScanSetup; viewSize: Size };

/** Memoized because a pinch renders the camera step on every frame. */
export const FramingOverlay = memo(function FramingOverlay({
  setup,
  viewSize,
}: Props): ReactElement {
  const { colors, isLargeText } = useTheme();
  const frame = getFrameRect(viewSize);
  const { title, detail } = INSTRUCTIONS[setup.mode];
  const isBandTall = frame.y >= TALL_BAND_HEIGHT;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={viewSize.width} height={viewSize.height}>
        <Path
          d={buildScrimPath(viewSize, frame)}
          fill={colors.photoLabel}
          fillOpacity={SCRIM_OPACITY}
          fillRule="evenodd"
        />
      </Svg>
      <View style={[styles.instruction, { height: frame.y }]}>
        <AppText
          variant={isBandTall ? 'title' : 'titleSmall'}
          color="onPhotoLabel"
          maxFontScale={isBandTall ? 1.8 : 1.35}
          isCentered
        >
          {title}
        </AppText>
        {!isLargeText && (
          <AppText variant={isBandTall ? 'body' : 'caption'} color="onPhotoLabel" isCentered>
            {detail}
          </AppText>
        )}
      </View>
      <View style={[styles.frame, { left: frame.x, top: frame.y }]}>
        <FramingGuides setup={setup} side={frame.width} />
        <FrameCorners side={frame.width} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  instruction: {
    position: 'absolute',
    width: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  frame: { position: 'absolute' },
});
