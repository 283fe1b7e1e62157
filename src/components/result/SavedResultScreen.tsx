import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import sampleBag from '../../../assets/illustrations/sample-bag.png';
import { useServices, useStores } from '../../helpers/app/appContext';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import type { ScreenProps } from '../screenProps';
import { ResultView } from './ResultView';
import { TipCard } from './TipCard';

export function SavedResultScreen({ navigation, route }: ScreenProps<'SavedResult'>): ReactElement {
  const { photoFiles } = useServices();
  const { isPremium } = useEntitlement();
  const scan = useStore(useStores().history, ({ scans }) =>
    scans.find(({ id }) => id === route.params.scanId),
  );
  const header = <ScreenHeader title="Saved result" />;

  if (!isPremium) {
    const openPaywall = (): void => navigation.navigate('Paywall', { origin: 'history' });
    return (
      <Screen header={header} footer={<Button label="See Premium" onPress={openPaywall} />}>
        <EmptyState
          illustration={sampleBag}
          title="Premium has ended"
          message="Your saved scans are still on this phone. They come back when you subscribe again."
        />
      </Screen>
    );
  }

  if (!scan) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={sampleBag}
          title="Scan not found"
          message="It’s no longer in your history."
        />
      </Screen>
    );
  }

  // The free retry after a model failure exists only on the new result.
  const hasTips = scan.verdict === 'NOT_SURE' && !scan.reasonCodes.includes('model_failed');
  return (
    <ResultView
      scan={scan}
      imageUri={photoFiles.getUri('scans', scan.imageFileName)}
      isFromHistory
      tipCard={hasTips && <TipCard scan={scan} />}
    />
  );
}
