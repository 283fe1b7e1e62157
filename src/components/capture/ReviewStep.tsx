import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { CaptureEvent, DraftState } from '../../helpers/capture/captureState';
import { FRAME_SIDE_MARGIN } from '../../helpers/capture/frameGeometry';
import { getMaxCropZoom } from '../../helpers/capture/renderUpload';
import { createThemedStyles } from '../../styles/theme';
import { useIsShortWindow } from '../../styles/useIsShortWindow';
import type { ScanSetup } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';
import { ZoomableImage } from '../common/ZoomableImage';
import { FRAME_RADIUS, FrameCorners } from './FrameCorners';
import { ReferenceMissingSheet } from './ReferenceMissingSheet';
import { describeRequiredDetails, RequiredDetails } from './RequiredDetails';
import { ReviewActions } from './ReviewActions';

/** The header, the title and the actions of a short window, at the default text size. */
const SURROUNDING_HEIGHT = 262;

type Props = {
  header: ReactNode;
  setup: ScanSetup;
  state: DraftState;
  onEvent: (event: CaptureEvent) => void;
  onUse: () => void;
  onChangeReference: () => void;
};

/** The Use/Retake preview. Exactly what the frame shows is uploaded. */
export function ReviewStep(props: Props): ReactElement {
  const { header, setup, state, onEvent, onUse, onChangeReference } = props;
  const styles = useStyles();
  const isShort = useIsShortWindow();
  const { width, height } = useWindowDimensions();
  const side = Math.min(width - 2 * FRAME_SIDE_MARGIN, height - SURROUNDING_HEIGHT);
  const { photo, crop } = state.draft;
  const closeHelp = (): void => onEvent({ type: 'help_closed' });

  return (
    <Screen
      header={header}
      footer={<ReviewActions setup={setup} state={state} onEvent={onEvent} onUse={onUse} />}
      contentStyle={styles.content}
    >
      <View>
        <AppText variant="title" role="heading" isCentered>
          Is everything clear?
        </AppText>
        <AppText variant={isShort ? 'caption' : 'body'} color="textSecondary" isCentered>
          {isShort ? describeRequiredDetails(setup) : 'Pinch and drag to fill the frame'}
        </AppText>
      </View>
      <View style={styles.frame}>
        <ZoomableImage
          photo={photo}
          viewSize={{ width: side, height: side }}
          initialRect={crop}
          maxZoom={getMaxCropZoom(photo)}
          onVisibleRectChange={(rect) => onEvent({ type: 'crop_changed', crop: rect })}
        />
        <FrameCorners side={side} />
      </View>
      {!isShort && <RequiredDetails setup={setup} />}
      <ReferenceMissingSheet
        isVisible={state.status === 'reference_missing'}
        setup={setup}
        onClose={closeHelp}
        onRetake={() => onEvent({ type: 'reset' })}
        onChangeReference={() => {
          closeHelp();
          onChangeReference();
        }}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    justifyContent: 'space-evenly',
    paddingHorizontal: FRAME_SIDE_MARGIN,
    paddingBottom: 0,
  },
  frame: {
    alignSelf: 'center',
    borderRadius: FRAME_RADIUS,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
