import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getZoomSteps, roundZoom } from '../../helpers/capture/cameraZoom';
import { getFrameRect } from '../../helpers/capture/frameGeometry';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import type { CameraCapabilities } from '../../types/camera';
import type { Size } from '../../types/geometry';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

type Props = {
  zoom: number;
  capabilities: CameraCapabilities;
  viewSize: Size;
  onChange: (zoom: number) => void;
};

/** Sits below the frame. After a pinch, the step at or below `zoom` shows the exact value. */
export function ZoomSteps({ zoom, capabilities, viewSize, onChange }: Props): ReactElement | null {
  const styles = useStyles();
  const steps = getZoomSteps(capabilities);
  if (steps.length < 2) return null;

  const selectedStep = steps.filter((step) => step <= roundZoom(zoom)).pop();
  return (
    <View style={[styles.band, { height: getFrameRect(viewSize).y }]}>
      <View role="radiogroup" aria-label="Zoom" style={styles.steps}>
        {steps.map((step) => {
          const isSelected = step === selectedStep;
          return (
            <Touchable
              key={step}
              role="radio"
              label={`Zoom ${step}×`}
              aria-checked={isSelected}
              onPress={() => onChange(step)}
              style={[styles.step, isSelected && styles.selected]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'onAccent' : 'onPhotoLabel'}
                maxFontScale={1.35}
              >
                {`${isSelected ? roundZoom(zoom) : step}×`}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  band: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  steps: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.photoLabel,
  },
  step: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.accent },
}));
