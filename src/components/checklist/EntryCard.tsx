import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../helpers/app/appContext';
import { formatEntryDate } from '../../helpers/checklist/entryText';
import { createThemedStyles } from '../../styles/theme';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { MAX_ENTRY_PHOTO_COUNT, type ChecklistEntry, type EntryPhoto } from '../../types/checklist';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { EntryHeading } from './EntryHeading';
import { EntryThumbnail } from './EntryThumbnail';
import { StatusBadge } from './StatusBadge';

type Props = {
  entry: ChecklistEntry;
  onViewPhoto: (photo: EntryPhoto) => void;
  onDelete: (entry: ChecklistEntry) => void;
};

export const EntryCard = memo(function EntryCard({
  entry,
  onViewPhoto,
  onDelete,
}: Props): ReactElement {
  const { id, sign, status, location, note, photos, updatedAt } = entry;
  const styles = useStyles();
  const navigation = useNavigation();
  const { clock } = useServices();

  function openEditor(): void {
    navigation.navigate('EntryEditor', { sign, entryId: id });
  }

  return (
    <Card style={styles.card}>
      <EntryHeading location={location} onEdit={openEditor} onDelete={() => onDelete(entry)} />
      {note !== '' && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
      <View style={styles.details}>
        {photos.map((photo, index) => (
          <EntryThumbnail
            key={photo.imageFileName}
            photo={photo}
            index={index}
            onPress={onViewPhoto}
            style={styles.tile}
          />
        ))}
        {photos.length < MAX_ENTRY_PHOTO_COUNT && (
          <Touchable label="Add a photo" onPress={openEditor} style={[styles.tile, styles.addTile]}>
            <Icon icon={ImagePlus} color="textSecondary" />
          </Touchable>
        )}
        <View style={styles.status}>
          <StatusBadge status={status} />
          <AppText variant="caption" color="textSecondary">
            {formatEntryDate(updatedAt, clock.now())}
          </AppText>
        </View>
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: { gap: spacing.xs, marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: 6, marginTop: 6 },
  tile: { width: 56, height: 56 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  status: isLargeText
    ? { width: '100%', alignItems: 'flex-start', gap: 6, marginTop: spacing.xs }
    : { alignItems: 'flex-end', gap: 6, marginLeft: 'auto' },
}));
