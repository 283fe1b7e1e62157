import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../helpers/app/appContext';
import { countCheckedSigns, SIGN_COUNT } from '../../helpers/checklist/signProgress';
import { ToolTile } from '../home/ToolTile';
import { ProgressSegments } from './ProgressSegments';

export function ChecklistTile(): ReactElement {
  const navigation = useNavigation();
  const { entries, drafts } = useStore(useStores().checklist);
  const checkedCount = countCheckedSigns(entries);
  const hasDraft = drafts.length > 0;
  return (
    <ToolTile
      icon={ClipboardCheck}
      title="Checklist"
      caption={hasDraft ? `${drafts.length} unsaved` : `${checkedCount} of ${SIGN_COUNT}`}
      captionAccessory={
        !hasDraft && <ProgressSegments checkedCount={checkedCount} style={styles.progress} />
      }
      onPress={() => navigation.navigate('Checklist')}
    />
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, maxWidth: 54, height: 4, gap: 2 } });
