import { useState, type ReactElement } from 'react';
import { SCAN_TITLES } from '../../helpers/format/scanLabels';
import { useHasCaptureScreen } from '../../helpers/scan/useHasCaptureScreen';
import type { CoinType, ScaleRef } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { PageTitle } from '../common/PageTitle';
import { Screen } from '../common/Screen';
import { HEADER_MAX_FONT_SCALE, ScreenHeader } from '../common/ScreenHeader';
import type { ScreenProps } from '../screenProps';
import { CoinPicker } from './CoinPicker';
import { PlacementCard } from './PlacementCard';
import { ReferencePicker } from './ReferencePicker';
import { ScaleHelp } from './ScaleHelp';

export function ScaleScreen({ navigation, route }: ScreenProps<'Scale'>): ReactElement {
  const { mode } = route.params;
  const hasCaptureScreen = useHasCaptureScreen();
  const [scaleRef, setScaleRef] = useState<ScaleRef | null>(null);
  const [coinType, setCoinType] = useState<CoinType>('penny');

  function openCapture(): void {
    if (!scaleRef) return;
    const setup = { mode, scaleRef, coinType: scaleRef === 'coin' ? coinType : null };
    // Capture opens this screen to change the reference, and keeps its photo meanwhile.
    if (hasCaptureScreen) navigation.popTo('Capture', { setup });
    else navigation.navigate('Capture', { setup });
  }

  const stepLabel = (
    <AppText variant="label" color="textSecondary" maxFontScale={HEADER_MAX_FONT_SCALE}>
      Step 1 of 2
    </AppText>
  );
  return (
    <Screen
      header={<ScreenHeader title={SCAN_TITLES[mode]} trailing={stepLabel} />}
      footer={<Button label="Continue" isDisabled={!scaleRef} onPress={openCapture} />}
    >
      <PageTitle title="Add something for scale" subtitle="We use it to measure. What’s handy?" />
      <ReferencePicker value={scaleRef} onChange={setScaleRef} />
      {scaleRef === 'coin' && <CoinPicker value={coinType} onChange={setCoinType} />}
      <PlacementCard mode={mode} scaleRef={scaleRef ?? 'coin'} />
      <ScaleHelp mode={mode} />
    </Screen>
  );
}
