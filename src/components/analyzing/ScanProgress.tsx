import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import { SCAN_TITLES } from '../../helpers/format/scanLabels';
import type { ScanRequest } from '../../helpers/scan/submitScan';
import { useTheme } from '../../styles/theme';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { ScreenHeader } from '../common/ScreenHeader';
import { Spinner } from '../common/Spinner';
import { ScanStatusLayout, STATUS_BADGE_SIZE } from './ScanStatusLayout';

const READING_TEXT = {
  title: 'Taking a close look',
  detail: 'Two separate models are reading your photo. If\u00A0they don’t agree, we’ll say so.',
};

const CONSENT_TEXT = { title: 'Ready to send', detail: 'Your photo hasn’t left this phone.' };

type Props = { request: ScanRequest; isAwaitingConsent: boolean; onCancel: () => void };

export function ScanProgress({ request, isAwaitingConsent, onCancel }: Props): ReactElement {
  const { isPremium } = useEntitlement();
  // With large text, Cancel scrolls out of view, so the header offers it too.
  const { isLargeText } = useTheme();
  return (
    <ScanStatusLayout
      header={
        <ScreenHeader
          title={SCAN_TITLES[request.setup.mode]}
          leadingAction={isLargeText ? 'close' : 'none'}
        />
      }
      photoUri={request.photo.uri}
      badge={
        isAwaitingConsent ? (
          <IconTile icon={ShieldCheck} tone="solidPrimary" size={STATUS_BADGE_SIZE} isRound />
        ) : (
          <Spinner size={46} label="Analyzing" />
        )
      }
      {...(isAwaitingConsent ? CONSENT_TEXT : READING_TEXT)}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <RowGroup>
        <ListRow
          icon={Timer}
          title="Up to 30 seconds"
          description={
            isPremium ? 'You can cancel at any time.' : 'It counts only if you get a result.'
          }
        />
        <ListRow
          icon={ShieldCheck}
          title="Sent without your name"
          description="Our server deletes your photo once the answer is ready."
        />
      </RowGroup>
    </ScanStatusLayout>
  );
}
