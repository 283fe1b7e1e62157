import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeLength } from '../../helpers/result/featureText';
import {
  getModelReadings,
  type ModelName,
  type ModelReading,
} from '../../helpers/result/modelReadings';
import { createThemedStyles } from '../../styles/theme';
import { CARD_SHADOW, radii, spacing } from '../../styles/tokens';
import { useIsNarrowForText } from '../../styles/useIsNarrowForText';
import type { Scan } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { EvidencePhoto } from './EvidencePhoto';
import { EvidenceViewer } from './EvidenceViewer';
import { MissingPhoto } from './MissingPhoto';
import { ModelSwitch } from './ModelSwitch';

type Props = {
  scan: Scan;
  /** Null when the file is missing. */
  photoUri: string | null;
  reading: ModelReading;
  onSelectModel: (name: ModelName) => void;
  onPhotoError: () => void;
};

/** The marked photo, with the selected model's length and the switch between the models. */
export function EvidenceCard({
  scan,
  photoUri,
  reading,
  onSelectModel,
  onPhotoError,
}: Props): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowForText();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const names = getModelReadings(scan).map(({ name }) => name);
  const { title, caption } = describeLength(scan.mode, reading.features);
  return (
    <View style={styles.card}>
      {photoUri === null ? (
        <MissingPhoto />
      ) : (
        <EvidencePhoto
          scan={scan}
          uri={photoUri}
          modelName={reading.name}
          onPress={() => setIsViewerOpen(true)}
          onError={onPhotoError}
        />
      )}
      <View style={[styles.footer, !isNarrow && styles.footerRow]}>
        <View style={styles.length}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {caption}
          </AppText>
        </View>
        {names.length > 1 ? (
          <ModelSwitch names={names} selectedName={reading.name} onSelect={onSelectModel} />
        ) : (
          <Badge label={`${reading.name} only`} tone="neutral" style={isNarrow && styles.badge} />
        )}
      </View>
      <EvidenceViewer
        scan={scan}
        uri={isViewerOpen ? photoUri : null}
        features={reading.features}
        onClose={() => setIsViewerOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.photo, backgroundColor: colors.surface, boxShadow: CARD_SHADOW },
  footer: { gap: spacing.sm, padding: spacing.md },
  footerRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  length: { flexShrink: 1, paddingLeft: spacing.xs },
  badge: { alignSelf: 'flex-start' },
}));
