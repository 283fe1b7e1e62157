import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DraftPhotoControls } from '../../helpers/checklist/useDraftPhotos';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { MAX_ENTRY_PHOTO_COUNT, type EntryPhoto } from '../../types/checklist';
import { AppText } from '../common/AppText';
import { Footnote } from '../common/Footnote';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { EntryPhotoViewer } from './EntryPhotoViewer';
import { EntryThumbnail } from './EntryThumbnail';
import { PhotoFailureNotice } from './PhotoFailureNotice';
import { PhotoSourceButtons } from './PhotoSourceButtons';

type Props = DraftPhotoControls & {
  photos: EntryPhoto[];
  onChange: (photos: EntryPhoto[]) => void;
};

export function PhotoField({
  photos,
  onChange,
  pendingSource,
  failure,
  addPhotos,
}: Props): ReactElement {
  const styles = useStyles();
  const [viewedPhoto, setViewedPhoto] = useState<EntryPhoto | null>(null);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label" color="textSecondary">
          Photos
        </AppText>
        <AppText variant="label" color="textSecondary">
          {`${photos.length}/${MAX_ENTRY_PHOTO_COUNT}`}
        </AppText>
      </View>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.imageFileName} style={styles.cell}>
              <EntryThumbnail
                photo={photo}
                index={index}
                onPress={setViewedPhoto}
                style={styles.thumbnail}
              />
              <Touchable
                label={`Remove photo ${index + 1}`}
                onPress={() => onChange(photos.filter((other) => other !== photo))}
                style={styles.removeTarget}
              >
                <View style={styles.removeDisc}>
                  <Icon icon={X} color="onPhotoLabel" size={16} />
                </View>
              </Touchable>
            </View>
          ))}
        </View>
      )}
      {photos.length < MAX_ENTRY_PHOTO_COUNT ? (
        <PhotoSourceButtons
          pendingSource={pendingSource}
          onPress={(source) => void addPhotos(source)}
        />
      ) : (
        <Footnote text="This entry is full. Remove a photo to add another." />
      )}
      {failure && <PhotoFailureNotice failure={failure} />}
      <EntryPhotoViewer photo={viewedPhoto} onClose={() => setViewedPhoto(null)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  thumbnail: { aspectRatio: 1.15 },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.photoLabel },
}));
