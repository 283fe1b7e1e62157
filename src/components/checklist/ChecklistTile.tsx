import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { ToolTile } from '../home/ToolTile';

// TODO: show the progress.
export function ChecklistTile(): ReactElement {
  const navigation = useNavigation();
  return (
    <ToolTile
      icon={ClipboardCheck}
      title="Checklist"
      caption="Five signs"
      onPress={() => navigation.navigate('Checklist')}
    />
  );
}
