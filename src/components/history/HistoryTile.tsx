import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../helpers/app/appContext';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import { formatCount } from '../../helpers/format/formatCount';
import { Icon } from '../common/Icon';
import { ToolTile } from '../home/ToolTile';

export function HistoryTile(): ReactElement {
  const navigation = useNavigation();
  const { isPremium } = useEntitlement();
  const scanCount = useStore(useStores().history, (state) => state.scans.length);
  const premiumCaption = scanCount > 0 ? formatCount(scanCount, 'scan') : 'Saved scans';
  return (
    <ToolTile
      icon={History}
      title="History"
      caption={isPremium ? premiumCaption : 'Premium'}
      captionAccessory={!isPremium && <Icon icon={Lock} color="textSecondary" size={13} />}
      onPress={() => navigation.navigate('History')}
    />
  );
}
