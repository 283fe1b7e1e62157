import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices, useStores } from '../../helpers/app/appContext';
import { VERDICT_LABELS } from '../../helpers/format/scanLabels';
import { formatScanSubject, formatScanTime } from '../../helpers/history/scanRowText';
import { spacing } from '../../styles/tokens';
import type { SavedScan } from '../../types/scan';
import { useCardStyles } from '../common/Card';
import { Icon } from '../common/Icon';
import { PhotoImage } from '../common/PhotoImage';
import { Touchable } from '../common/Touchable';
import { ScanSummary } from './ScanSummary';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

type Props = {
  scan: SavedScan;
  isSwipedOpen: boolean;
  onSwipedScanChange: (scanId: string | null) => void;
};

export const ScanRow = memo(function ScanRow({
  scan,
  isSwipedOpen,
  onSwipedScanChange,
}: Props): ReactElement {
  const cardStyles = useCardStyles();
  const navigation = useNavigation();
  const { clock, photoFiles } = useServices();
  const { history, toast } = useStores();
  const subject = formatScanSubject(scan);
  const time = formatScanTime(scan.createdAt, clock.now());

  function deleteScan(): void {
    history.deleteScan(scan.id).catch(() => toast.show('Couldn’t delete that scan. Try again.'));
  }

  return (
    <SwipeToDelete
      isOpen={isSwipedOpen}
      onOpenChange={(isOpen) => onSwipedScanChange(isOpen ? scan.id : null)}
      onDelete={deleteScan}
    >
      {(isRevealed) => (
        <Touchable
          disabled={isRevealed}
          label={`${VERDICT_LABELS[scan.verdict]}, ${subject}, ${time}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') deleteScan();
          }}
          onPress={() => navigation.navigate('SavedResult', { scanId: scan.id })}
          onLongPress={() => onSwipedScanChange(scan.id)}
          style={cardStyles.surface}
        >
          <ScanSummary
            verdict={scan.verdict}
            subject={subject}
            time={time}
            thumbnail={
              <PhotoImage
                uri={photoFiles.getUri('scans', scan.thumbnailFileName)}
                style={StyleSheet.absoluteFill}
              />
            }
            trailing={
              <View style={styles.chevron}>
                <Icon icon={ChevronRight} color="textSecondary" />
              </View>
            }
          />
        </Touchable>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({ chevron: { paddingRight: spacing.xs } });
