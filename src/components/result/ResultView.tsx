import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices, useStores } from '../../helpers/app/appContext';
import { DISCLAIMER, MODE_LABELS } from '../../helpers/format/scanLabels';
import { getModelReadings, type ModelName } from '../../helpers/result/modelReadings';
import { buildShareContent, formatScanDate } from '../../helpers/result/shareContent';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { useIsNarrowForText } from '../../styles/useIsNarrowForText';
import { useIsShortWindow } from '../../styles/useIsShortWindow';
import type { Scan } from '../../types/scan';
import { Footnote } from '../common/Footnote';
import { IconButton } from '../common/IconButton';
import { InspectorButton } from '../common/InspectorButton';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { VERDICT_APPEARANCES } from '../common/verdictAppearance';
import { EvidenceCard } from './EvidenceCard';
import { FeatureTable } from './FeatureTable';
import { NextSteps } from './NextSteps';
import { ReasonList } from './ReasonList';
import { VerdictHero } from './VerdictHero';
import { WingLengths } from './WingLengths';

type Props = {
  scan: Scan;
  imageUri: string;
  /** Shows the date, and Back in place of Close. */
  isFromHistory?: boolean;
  tipCard: ReactNode;
  actions?: ReactNode;
};

/** Everything that a new result and a saved one have in common. */
export function ResultView({
  scan,
  imageUri,
  isFromHistory = false,
  tipCard,
  actions,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { sharing } = useServices();
  const { toast } = useStores();
  const isNarrow = useIsNarrowForText();
  const isShort = useIsShortWindow();
  const [modelName, setModelName] = useState<ModelName>('Model A');
  const [isPhotoMissing, setIsPhotoMissing] = useState(false);

  const { verdict, mode, reasonCodes } = scan;
  const photoUri = isPhotoMissing ? null : imageUri;
  const readings = getModelReadings(scan);
  const reading = readings.find(({ name }) => name === modelName) ?? readings[0];
  const needsInspector = verdict !== 'FLYING_ANT';
  const areActionsPinned = !needsInspector && !isNarrow;
  // In a short window, a pinned button would cover the tip's Retake button.
  const isInspectorPinned = verdict === 'TERMITE' || !isShort;
  const inspectorButton = needsInspector && (
    <InspectorButton variant={verdict === 'TERMITE' ? 'primary' : 'secondary'} />
  );

  function shareResult(): void {
    sharing
      .shareContent(buildShareContent(scan, photoUri))
      .catch(() => toast.show('Couldn’t share this result. Try again.'));
  }

  return (
    <Screen
      header={
        <View style={{ backgroundColor: colors[VERDICT_APPEARANCES[verdict].backdrop] }}>
          <ScreenHeader
            title={`${MODE_LABELS[mode]} result`}
            leadingAction={isFromHistory ? 'back' : 'close'}
            trailing={<IconButton icon={Share} label="Share" onPress={shareResult} />}
          />
        </View>
      }
      hero={<VerdictHero scan={scan} dateText={isFromHistory ? formatScanDate(scan) : undefined} />}
      footer={areActionsPinned ? actions : isInspectorPinned && inspectorButton}
      isFooterRaised
      contentStyle={styles.content}
    >
      {tipCard}
      {reasonCodes.length > 1 && <ReasonList scan={scan} />}
      {reading && (
        <EvidenceCard
          scan={scan}
          photoUri={photoUri}
          reading={reading}
          onSelectModel={setModelName}
          onPhotoError={() => setIsPhotoMissing(true)}
        />
      )}
      {reading && reading.features.wingMeasurements.length > 0 && <WingLengths reading={reading} />}
      <FeatureTable scan={scan} />
      <NextSteps verdict={verdict} />
      <Footnote text={DISCLAIMER} />
      {!isInspectorPinned && inspectorButton}
      {!areActionsPinned && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingBottom: spacing.lg } });
