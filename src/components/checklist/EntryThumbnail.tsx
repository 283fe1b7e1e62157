import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../helpers/app/appContext';
import { radii } from '../../styles/tokens';
import type { EntryPhoto } from '../../types/checklist';
import { PhotoImage } from '../common/PhotoImage';
import { Touchable } from '../common/Touchable';

type Props = {
  photo: EntryPhoto;
  index: number;
  onPress: (photo: EntryPhoto) => void;
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
};

export function EntryThumbnail({ photo, index, onPress, style }: Props): ReactElement {
  const { photoFiles } = useServices();
  return (
    <Touchable label={`View photo ${index + 1}`} onPress={() => onPress(photo)} style={style}>
      <PhotoImage
        uri={photoFiles.getUri('checklist', photo.thumbnailFileName)}
        style={styles.image}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ image: { flex: 1, borderRadius: radii.thumbnail } });
