import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { checkTextLength } from '../../helpers/checklist/entryText';
import { SIGN_GUIDES } from '../../helpers/checklist/signGuides';
import { useEntryEditor } from '../../helpers/checklist/useEntryEditor';
import { spacing } from '../../styles/tokens';
import { MAX_LOCATION_LENGTH, MAX_NOTE_LENGTH } from '../../types/checklist';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { TextField } from '../common/TextField';
import type { ScreenProps } from '../screenProps';
import { DiscardSheet } from './DiscardSheet';
import { EditorHeading } from './EditorHeading';
import { PhotoField } from './PhotoField';
import { StatusField } from './StatusField';

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>): ReactElement {
  const { sign, entryId } = route.params;
  const editor = useEntryEditor(sign, entryId);
  const { draft, updateDraft } = editor;
  const locationCheck = checkTextLength(draft.location, MAX_LOCATION_LENGTH);
  const noteCheck = checkTextLength(draft.note, MAX_NOTE_LENGTH);

  return (
    <Screen
      contentStyle={styles.form}
      header={<ScreenHeader title={editor.isNewEntry ? 'New entry' : 'Edit entry'} />}
      footer={
        <>
          {editor.hasSaveFailed && (
            <Notice
              tone="danger"
              title="Couldn’t save this entry"
              message="It’s still here. Free up space and try again."
            />
          )}
          <Button
            label="Save entry"
            isBusy={editor.isSaving}
            isDisabled={editor.isAddingPhotos || Boolean(locationCheck.error ?? noteCheck.error)}
            onPress={editor.saveEntry}
          />
        </>
      }
    >
      <EditorHeading sign={sign} />
      <StatusField status={draft.status} onChange={(status) => updateDraft({ status })} />
      <PhotoField
        photos={draft.photos}
        onChange={(photos) => updateDraft({ photos })}
        {...editor.photoControls}
      />
      <TextField
        label="Location"
        placeholder={`e.g. ${SIGN_GUIDES[sign].exampleLocation}`}
        returnKeyType="done"
        value={draft.location}
        onChangeText={(location) => updateDraft({ location })}
        {...locationCheck}
      />
      <TextField
        label="Note"
        placeholder="How much is there? Since when? Any leaks nearby?"
        multiline
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
        style={styles.note}
        {...noteCheck}
      />
      <DiscardSheet
        isVisible={editor.isLeavePending}
        cancelLabel="Keep editing"
        onConfirm={editor.discardAndLeave}
        onCancel={editor.cancelLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  // A longer note scrolls inside the field, so that the caret stays above the keyboard.
  note: { maxHeight: 140 },
});
