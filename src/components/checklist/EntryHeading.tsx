import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

type Props = { location: string; onEdit: () => void; onDelete: () => void };

export function EntryHeading({ location, onEdit, onDelete }: Props): ReactElement {
  const { isLargeText } = useTheme();
  const entryName = location || 'entry';
  const color = location ? 'textPrimary' : 'textSecondary';
  return (
    <View style={!isLargeText && styles.row}>
      {!isLargeText && <Icon icon={MapPin} size={18} color={color} />}
      <AppText variant="headline" color={color} style={!isLargeText && styles.location}>
        {location || 'No location given'}
      </AppText>
      <View style={[styles.buttons, !isLargeText && styles.cornerButtons]}>
        <IconButton
          icon={Pencil}
          label={`Edit ${entryName}`}
          color="textSecondary"
          isPlain
          onPress={onEdit}
        />
        <IconButton
          icon={Trash}
          label={`Delete ${entryName}`}
          color="textSecondary"
          isPlain
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

// The negative margins align the icons, rather than their touch targets, with the card's text.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  location: { flex: 1, marginTop: -1 },
  buttons: { flexDirection: 'row', marginHorizontal: -spacing.md },
  cornerButtons: { marginVertical: -spacing.md, marginLeft: -6 },
});
