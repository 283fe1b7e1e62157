import type { ReactElement, ReactNode } from 'react';
import { Modal, StatusBar, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useMeasuredSize } from '../../helpers/zoom/useMeasuredSize';
import { createThemedStyles } from '../../styles/theme';
import type { Size } from '../../types/geometry';
import type { LocalPhoto } from '../../types/photo';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';
import { ThemeProvider } from './ThemeProvider';
import { ZoomableImage } from './ZoomableImage';

type Props = {
  /** The viewer is closed while this is null. */
  photo: LocalPhoto | null;
  /** Called for the close button and for Android's back button. */
  onClose: () => void;
  /** Laid over the photo, whose displayed size before zooming is `imageSize`, and zoomed with it. */
  renderOverlay?: (imageSize: Size) => ReactNode;
};

function ViewerContent({
  photo,
  onClose,
  renderOverlay,
}: Props & { photo: LocalPhoto }): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [viewSize, handleLayout] = useMeasuredSize({ width, height });
  return (
    // On Android a modal is outside the app's root view, so gestures need their own.
    <GestureHandlerRootView style={styles.viewer} onAccessibilityEscape={onClose}>
      <StatusBar barStyle="light-content" />
      <ScreenHeader leadingAction="close" onLeadingPress={onClose} />
      <View style={styles.photoArea} onLayout={handleLayout}>
        <ZoomableImage photo={photo} viewSize={viewSize} renderOverlay={renderOverlay} />
      </View>
      <ScreenFooter />
    </GestureHandlerRootView>
  );
}

/** Shows a photo full screen, with zoom. */
export function PhotoViewer({ photo, onClose, renderOverlay }: Props): ReactElement | null {
  if (!photo) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photo"
      onRequestClose={onClose}
    >
      <ThemeProvider isAlwaysDark>
        <ViewerContent
          key={photo.uri}
          photo={photo}
          onClose={onClose}
          renderOverlay={renderOverlay}
        />
      </ThemeProvider>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  photoArea: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
}));
