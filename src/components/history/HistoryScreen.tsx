import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import actionInsect from '../../../assets/illustrations/action-insect.png';
import { useStores } from '../../helpers/app/appContext';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import { useStartScan } from '../../helpers/entitlement/useStartScan';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PremiumBadge } from '../common/PremiumBadge';
import { Screen, ScreenFrame } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Spinner } from '../common/Spinner';
import { UnreadableNotice } from '../common/UnreadableNotice';
import { HistoryTeaser } from './HistoryTeaser';
import { ScanList } from './ScanList';

export function HistoryScreen(): ReactElement {
  const { history } = useStores();
  const { status, scans, unreadableCount } = useStore(history);
  const { isPremium } = useEntitlement();
  const startScan = useStartScan();
  const header = <ScreenHeader title="History" trailing={<PremiumBadge />} />;

  if (!isPremium) return <HistoryTeaser hiddenScanCount={scans.length} />;

  if (status === 'loading') {
    return (
      <Screen header={header} contentStyle={styles.centered}>
        <Spinner size={40} label="Loading your scans" />
      </Screen>
    );
  }

  if (status === 'failed') {
    return (
      <Screen
        header={header}
        footer={<Button label="Try again" icon={RotateCw} onPress={() => void history.load()} />}
      >
        <EmptyState
          illustration={actionInsect}
          title="Couldn’t open your scans"
          message="They’re still on this phone. Try again in a moment."
        />
      </Screen>
    );
  }

  if (scans.length === 0) {
    return (
      <Screen
        header={header}
        footer={<Button label="Start a check" icon={Camera} onPress={() => startScan('insect')} />}
      >
        <UnreadableNotice count={unreadableCount} singular="saved scan" />
        <EmptyState
          illustration={actionInsect}
          title="No saved scans yet."
          message="After a check, tap Save to history. Your scans are kept on this phone only."
        />
      </Screen>
    );
  }

  return (
    <ScreenFrame header={header}>
      <ScanList scans={scans} unreadableCount={unreadableCount} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
