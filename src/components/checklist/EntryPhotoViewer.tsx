import type { ReactElement } from 'react';
import { useServices } from '../../helpers/app/appContext';
import type { EntryPhoto } from '../../types/checklist';
import { PhotoViewer } from '../common/PhotoViewer';

type Props = { photo: EntryPhoto | null; onClose: () => void };

export function EntryPhotoViewer({ photo, onClose }: Props): ReactElement {
  const { photoFiles } = useServices();
  const localPhoto = photo && {
    ...photo,
    uri: photoFiles.getUri('checklist', photo.imageFileName),
  };
  return <PhotoViewer photo={localPhoto} onClose={onClose} />;
}
