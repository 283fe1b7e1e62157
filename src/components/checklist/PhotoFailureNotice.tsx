import type { ReactElement } from 'react';
import { useOpenAppSettings } from '../../helpers/app/useOpenAppSettings';
import type { PhotoFailure } from '../../helpers/checklist/useDraftPhotos';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const FAILURE_TEXTS: Record<PhotoFailure, { title: string; message: string }> = {
  permission_denied: {
    title: 'Camera access is off',
    message: 'Turn it on in Settings, or use your gallery.',
  },
  camera_unavailable: {
    title: 'The camera isn’t available',
    message: 'Add a photo from your gallery instead.',
  },
  unreadable: {
    title: 'Couldn’t open that photo',
    message: 'If it’s stored in the cloud, check your connection. Or choose another.',
  },
  import_failed: {
    title: 'Not every photo was added',
    message: 'Your phone may be out of space, or the photo may be damaged.',
  },
  write_failed: {
    title: 'Couldn’t add a photo',
    message: 'Your entry is still here. Free up some space and try again.',
  },
};

type Props = { failure: PhotoFailure };

export function PhotoFailureNotice({ failure }: Props): ReactElement {
  const openAppSettings = useOpenAppSettings();
  return (
    <>
      <Notice tone="danger" {...FAILURE_TEXTS[failure]} />
      {failure === 'permission_denied' && (
        <Button label="Open Settings" variant="secondary" onPress={openAppSettings} />
      )}
    </>
  );
}
