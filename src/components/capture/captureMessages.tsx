import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Shrink from 'lucide-react-native/icons/shrink';
import type { ReactElement, ReactNode } from 'react';
import { useOpenAppSettings } from '../../helpers/app/useOpenAppSettings';
import type { AcquisitionFailure } from '../../helpers/capture/captureState';
import { MIN_PHOTO_SIDE_PX } from '../../helpers/capture/renderUpload';
import { Button } from '../common/Button';
import { CaptureMessage } from './CaptureMessage';

type Props = { header: ReactNode; onPickPhoto: () => void };

function SettingsButton(): ReactElement {
  const openSettings = useOpenAppSettings();
  return <Button label="Open Settings" variant="accent" onPress={openSettings} />;
}

function GalleryButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Button label="Choose from gallery" variant="secondary" icon={Images} onPress={onPress} />;
}

export function CameraDeniedMessage({ header, onPickPhoto }: Props): ReactElement {
  return (
    <CaptureMessage
      header={header}
      icon={CameraOff}
      title="Camera access is off"
      message="Swarmlens needs the camera to photograph what you found. Allow it in Settings, or use a photo you already have."
    >
      <SettingsButton />
      <GalleryButton onPress={onPickPhoto} />
    </CaptureMessage>
  );
}

export function CameraUnavailableMessage({
  header,
  onRetry,
  onPickPhoto,
}: Props & { onRetry: () => void }): ReactElement {
  return (
    <CaptureMessage
      header={header}
      icon={CameraOff}
      title="The camera didn’t start"
      message="Another app may be using it, or this device has no back camera. A photo from your gallery works too."
    >
      <Button label="Try again" variant="accent" icon={RotateCw} onPress={onRetry} />
      <GalleryButton onPress={onPickPhoto} />
    </CaptureMessage>
  );
}

export function AcquisitionFailureMessage({
  header,
  failure,
  onPickPhoto,
  onOpenCamera,
}: Props & { failure: AcquisitionFailure; onOpenCamera: () => void }): ReactElement {
  const pickButton = <Button label="Choose another photo" variant="accent" onPress={onPickPhoto} />;
  const cameraButton = (
    <Button label="Use the camera" variant="secondary" icon={Camera} onPress={onOpenCamera} />
  );
  switch (failure.reason) {
    case 'capture_failed':
      return (
        <CaptureMessage
          header={header}
          icon={CameraOff}
          title="The photo wasn’t taken"
          message="The camera was interrupted, or your phone’s storage is full."
        >
          <Button label="Try again" variant="accent" icon={RotateCw} onPress={onOpenCamera} />
          <GalleryButton onPress={onPickPhoto} />
        </CaptureMessage>
      );
    case 'gallery_denied':
      return (
        <CaptureMessage
          header={header}
          icon={Lock}
          title="Photo access is off"
          message="Allow Swarmlens to open your photos in Settings, or take a new one."
        >
          <SettingsButton />
          {cameraButton}
        </CaptureMessage>
      );
    case 'unreadable':
      return (
        <CaptureMessage
          header={header}
          icon={ImageOff}
          title="That photo won’t open"
          message="It may be damaged, still in the cloud, or in a format this device can’t read. Try a JPEG or PNG copy."
        >
          {pickButton}
          {cameraButton}
        </CaptureMessage>
      );
    case 'too_small':
      return (
        <CaptureMessage
          header={header}
          icon={Shrink}
          title="That photo is too small"
          message={`It’s ${failure.width} × ${failure.height} pixels, and fine details need at least ${MIN_PHOTO_SIDE_PX} each way. Use the original, not a thumbnail.`}
        >
          {pickButton}
          {cameraButton}
        </CaptureMessage>
      );
  }
}
