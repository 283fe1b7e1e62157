import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useServices } from '../../helpers/app/appContext';
import { buildHistoryItems, type HistoryItem } from '../../helpers/history/buildHistoryItems';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';
import type { SavedScan } from '../../types/scan';
import { AppText } from '../common/AppText';
import { PageTitle } from '../common/PageTitle';
import { ScreenFooter } from '../common/ScreenFooter';
import { UnreadableNotice } from '../common/UnreadableNotice';
import { ScanRow } from './ScanRow';

type Props = { scans: SavedScan[]; unreadableCount: number };

export function ScanList({ scans, unreadableCount }: Props): ReactElement {
  const { clock } = useServices();
  const [swipedScanId, setSwipedScanId] = useState<string | null>(null);
  const items = useMemo(() => buildHistoryItems(scans, clock.now()), [scans, clock]);

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'month') {
      return (
        <AppText variant="overline" color="textSecondary" role="heading" style={styles.month}>
          {item.title}
        </AppText>
      );
    }
    return (
      <View style={styles.scan}>
        <ScanRow
          scan={item.scan}
          isSwipedOpen={item.scan.id === swipedScanId}
          onSwipedScanChange={setSwipedScanId}
        />
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      windowSize={7}
      contentContainerStyle={styles.list}
      onScrollBeginDrag={() => setSwipedScanId(null)}
      ListHeaderComponent={
        <View style={styles.header}>
          <PageTitle
            title="Your saved scans"
            subtitle="Kept on this phone only. Swipe left to delete."
          />
          <UnreadableNotice count={unreadableCount} singular="saved scan" />
        </View>
      }
      ListFooterComponent={<ScreenFooter />}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  month: { paddingTop: 10, paddingBottom: spacing.sm },
  scan: { paddingBottom: spacing.sm },
});
