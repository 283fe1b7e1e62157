import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SIGN_GUIDES } from '../../helpers/checklist/signGuides';
import { useDiscardDraft } from '../../helpers/checklist/useDiscardDraft';
import { formatCount } from '../../helpers/format/formatCount';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import type { EntryDraft } from '../../types/checklist';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Columns } from '../common/Columns';
import { DiscardSheet } from './DiscardSheet';

type Props = { draft: EntryDraft };

/** Offers back an edit that was open when the app ended. */
export function DraftCard({ draft }: Props): ReactElement {
  const { id, sign, location, photos } = draft;
  const styles = useStyles();
  const navigation = useNavigation();
  const discardDraft = useDiscardDraft();
  const [isConfirming, setIsConfirming] = useState(false);
  const details = [location.trim(), photos.length > 0 && formatCount(photos.length, 'photo')]
    .filter(Boolean)
    .join(' · ');

  function confirmDiscard(): void {
    setIsConfirming(false);
    void discardDraft(id);
  }

  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <AppText variant="overline" color="accentText">
          Unsaved entry
        </AppText>
        <AppText variant="titleSmall">{SIGN_GUIDES[sign].name}</AppText>
        {details !== '' && (
          <AppText variant="caption" numberOfLines={3}>
            {details}
          </AppText>
        )}
      </View>
      <Columns gap={spacing.sm}>
        <Button
          label="Continue"
          onPress={() => navigation.navigate('EntryEditor', { sign, entryId: id })}
        />
        <Button label="Discard" variant="secondary" onPress={() => setIsConfirming(true)} />
      </Columns>
      <DiscardSheet
        isVisible={isConfirming}
        cancelLabel="Keep it"
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentContainer,
  },
  text: { gap: spacing.xs },
}));
