import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../helpers/accessibility/useAnnouncement';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import type { SaveStatus } from '../../helpers/result/useSaveScan';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const SAVED_LABEL = 'Saved to history';

type Props = {
  saveStatus: SaveStatus;
  isDonePrimary: boolean;
  onSave: () => void;
  onDone: () => void;
};

export function ResultActions({ saveStatus, isDonePrimary, onSave, onDone }: Props): ReactElement {
  const { isLargeText } = useTheme();
  const { isPremium } = useEntitlement();
  const isSaved = saveStatus === 'saved';
  const hasBadge = !isPremium && !isSaved;
  useAnnouncement(isSaved ? SAVED_LABEL : null);
  return (
    <View style={styles.container}>
      {saveStatus === 'failed' && (
        <Notice
          tone="danger"
          title="Couldn’t save this result"
          message="Free up some space, then save again."
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={isSaved ? SAVED_LABEL : 'Save to history'}
          variant="secondary"
          icon={isSaved ? BookmarkCheck : Bookmark}
          accessory={hasBadge && <Badge label="Premium" tone="accent" maxFontScale={1} />}
          isDisabled={isSaved}
          isBusy={saveStatus === 'saving'}
          onPress={onSave}
          style={[styles.saveButton, isLargeText && styles.wrappingButton]}
        />
        <Button
          label="Done"
          variant={isDonePrimary ? 'primary' : 'secondary'}
          onPress={onDone}
          style={styles.doneButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  saveButton: { flexGrow: 1, maxWidth: '100%', gap: 6, paddingHorizontal: spacing.md },
  wrappingButton: { flexWrap: 'wrap' },
  doneButton: { flexGrow: 1 },
});
