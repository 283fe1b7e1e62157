import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useServices, useStores } from '../../helpers/app/appContext';
import { buildChecklistExport } from '../../helpers/checklist/buildChecklistExport';
import { describeSummary } from '../../helpers/checklist/entryText';
import { formatCount } from '../../helpers/format/formatCount';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

type Props = { isVisible: boolean; onClose: () => void };

export function ExportSheet({ isVisible, onClose }: Props): ReactElement {
  const { clock, photoFiles, sharing } = useServices();
  const { checklist, location } = useStores();
  const { entries, unreadableCount } = useStore(checklist);
  const zip = useStore(location, (state) => state.location?.zip ?? null);
  const [shouldAttachPhotos, setShouldAttachPhotos] = useState(true);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const photoCount = entries.flatMap((entry) => entry.photos).length;

  function closeSheet(): void {
    setStatus('idle');
    onClose();
  }

  async function shareChecklist(): Promise<void> {
    try {
      const options = { entries, unreadableCount, zip, date: clock.now(), shouldAttachPhotos };
      await sharing.shareContent(await buildChecklistExport(photoFiles, options));
      closeSheet();
    } catch {
      setStatus('failed');
    }
  }

  function startSharing(): void {
    setStatus('sharing');
    // The iOS share sheet reports its result while it is still closing. Closing the modal beneath
    // it at that moment freezes the app (react-native-share#1214), so this sheet closes first.
    if (Platform.OS === 'ios') onClose();
    else void shareChecklist();
  }

  const sheet = {
    isVisible: isVisible || status === 'failed',
    onClose: closeSheet,
    illustration: <IconTile icon={Share} size={48} isRound />,
  };

  if (entries.length === 0) {
    return (
      <Sheet
        {...sheet}
        title="Nothing to export yet"
        actions={<Button label="OK" onPress={closeSheet} />}
      >
        <AppText color="textSecondary">
          Open a sign and record what you see. Your notes and photos become a summary that you can
          send to an inspector.
        </AppText>
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheet}
      title="Send to an inspector"
      onDismiss={status === 'sharing' ? () => void shareChecklist() : undefined}
      actions={
        <>
          <Button label="Share" isBusy={status === 'sharing'} onPress={startSharing} />
          <Button label="Cancel" variant="text" onPress={closeSheet} />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon={FileText}
          title="Written summary"
          description={describeSummary(entries, zip)}
        />
        {photoCount > 0 && (
          <SwitchRow
            icon={Images}
            title="Attach photos"
            description={`${formatCount(photoCount, 'photo')}, named by sign and location`}
            isOn={shouldAttachPhotos}
            onChange={setShouldAttachPhotos}
          />
        )}
      </RowGroup>
      {status === 'failed' ? (
        <Notice
          tone="danger"
          title="Couldn’t share the checklist"
          message={
            photoCount > 0 && shouldAttachPhotos
              ? 'Try again, or turn off the photos.'
              : 'Try again.'
          }
        />
      ) : (
        <Footnote icon={Lock} text="It goes only to the person you choose." />
      )}
    </Sheet>
  );
}
