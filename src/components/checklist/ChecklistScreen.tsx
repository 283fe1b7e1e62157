import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../helpers/app/appContext';
import {
  countCheckedSigns,
  listSignProgress,
  SIGN_COUNT,
} from '../../helpers/checklist/signProgress';
import { createThemedStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { InspectorButton } from '../common/InspectorButton';
import { Notice } from '../common/Notice';
import { PageTitle } from '../common/PageTitle';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { UnreadableNotice } from '../common/UnreadableNotice';
import { DraftCard } from './DraftCard';
import { ExportSheet } from './ExportSheet';
import { ProgressSegments } from './ProgressSegments';
import { SignRow } from './SignRow';

export function ChecklistScreen(): ReactElement {
  const styles = useStyles();
  const { entries, drafts, unreadableCount } = useStore(useStores().checklist);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const signs = listSignProgress(entries);
  const checkedCount = countCheckedSigns(entries);

  return (
    <Screen
      header={<ScreenHeader title="Checklist" />}
      footer={
        <Button
          label="Export for an inspector"
          icon={Share}
          onPress={() => setIsExportOpen(true)}
        />
      }
    >
      <View style={styles.heading}>
        <PageTitle title={'Five signs to look\u00a0for'} />
        <View style={styles.progress}>
          <ProgressSegments checkedCount={checkedCount} style={styles.segments} />
          <AppText variant="label">{`${checkedCount} of ${SIGN_COUNT} checked`}</AppText>
        </View>
      </View>
      <UnreadableNotice count={unreadableCount} singular="entry" plural="entries" />
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      {unreadableCount === 0 && signs.every(({ status }) => status === 'not_found') && (
        <Notice
          title="No signs found"
          message="Termites can stay hidden, so this doesn’t rule them out. Look again in swarm season."
        />
      )}
      <View style={styles.signs}>
        {signs.map((progress) => (
          <SignRow key={progress.sign} {...progress} />
        ))}
      </View>
      {signs.some(({ status }) => status === 'found') && (
        <View style={styles.inspector}>
          <InspectorButton variant="secondary" />
        </View>
      )}
      <ExportSheet isVisible={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
  progress: isLargeText
    ? { gap: spacing.sm }
    : { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  segments: { flexGrow: 1, height: 7, gap: spacing.xs },
  inspector: { marginTop: spacing.md },
  signs: { gap: spacing.sm },
}));
