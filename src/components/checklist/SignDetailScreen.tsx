import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '../../helpers/app/appContext';
import { getSignProgress } from '../../helpers/checklist/signProgress';
import { useTheme } from '../../styles/theme';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';
import type { ChecklistEntry, EntryPhoto } from '../../types/checklist';
import { Footnote } from '../common/Footnote';
import { InspectorButton } from '../common/InspectorButton';
import { ScreenFrame } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import type { ScreenProps } from '../screenProps';
import { DeleteEntrySheet } from './DeleteEntrySheet';
import { EntryCard } from './EntryCard';
import { EntryPhotoViewer } from './EntryPhotoViewer';
import { SignActions } from './SignActions';
import { SIGN_STATUS_BARS } from './signAppearance';
import { SignDetailHeader } from './SignDetailHeader';
import { SignOverview } from './SignOverview';

/** At this scroll offset the header becomes opaque, before text can pass under the back button. */
const OPAQUE_HEADER_OFFSET = 110;
/** The entries that can be on screen below the overview. */
const INITIAL_ENTRY_COUNT = 3;

export function SignDetailScreen({ route }: ScreenProps<'SignDetail'>): ReactElement {
  const { sign } = route.params;
  const { isDark, isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const allEntries = useStore(useStores().checklist, (state) => state.entries);
  const progress = useMemo(() => getSignProgress(sign, allEntries), [sign, allEntries]);
  const [isScrolled, setIsScrolled] = useState(false);
  const [viewedPhoto, setViewedPhoto] = useState<EntryPhoto | null>(null);
  const [entryToDelete, setEntryToDelete] = useState<ChecklistEntry | null>(null);
  const actions = <SignActions sign={sign} status={progress.status} />;

  return (
    <ScreenFrame
      isStatusBarOverDark={isScrolled ? isDark : SIGN_STATUS_BARS[sign].isDark}
      header={<SignDetailHeader sign={sign} isOpaque={isScrolled} />}
    >
      <FlatList
        data={progress.entries}
        renderItem={({ item }) => (
          <EntryCard entry={item} onViewPhoto={setViewedPhoto} onDelete={setEntryToDelete} />
        )}
        initialNumToRender={INITIAL_ENTRY_COUNT}
        windowSize={5}
        onScroll={(event) =>
          setIsScrolled(event.nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)
        }
        scrollEventThrottle={32}
        style={{ marginTop: insets.top }}
        // With large text the actions scroll, above the entries because the list can be long.
        ListHeaderComponent={<SignOverview {...progress} actions={isLargeText && actions} />}
        ListFooterComponent={
          <View style={styles.listFooter}>
            {progress.status === 'found' && <InspectorButton variant="secondary" />}
            <Footnote icon={Lock} text="Photos and notes stay on this phone" isCentered />
            {isLargeText && <ScreenFooter />}
          </View>
        }
      />
      {!isLargeText && <ScreenFooter>{actions}</ScreenFooter>}
      <EntryPhotoViewer photo={viewedPhoto} onClose={() => setViewedPhoto(null)} />
      <DeleteEntrySheet entry={entryToDelete} onClose={() => setEntryToDelete(null)} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  listFooter: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
