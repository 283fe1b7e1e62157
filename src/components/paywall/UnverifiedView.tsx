import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useAnnouncement } from '../../helpers/accessibility/useAnnouncement';
import { useStores } from '../../helpers/app/appContext';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { PaywallLayout } from './PaywallLayout';

const TITLE = 'Your purchase is safe';

type Props = { onClose: () => void };

/** Replaces the plans, so that the user cannot pay a second time. */
export function UnverifiedView({ onClose }: Props): ReactElement {
  const { purchase, toast } = useStores();
  const [retryStatus, setRetryStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  useAnnouncement(TITLE);

  async function retryVerification(): Promise<void> {
    setRetryStatus('running');
    const result = await purchase.resubmit();
    setRetryStatus(result === 'unverified' ? 'failed' : 'idle');
    // A toast, because the plans have replaced this view by now.
    if (result === 'rejected') toast.show('The store says that this subscription isn’t active.');
  }

  return (
    <PaywallLayout
      title={TITLE}
      subtitle="We just need to confirm it."
      onClose={onClose}
      footer={
        <>
          {retryStatus === 'failed' && (
            <Notice tone="danger" message="Still no answer. Please try again in a few minutes." />
          )}
          <Button
            label="Try again"
            isBusy={retryStatus === 'running'}
            onPress={() => void retryVerification()}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon={Check}
          tone="success"
          title="Purchase complete"
          description="The store has your subscription on record."
        />
        <ListRow
          icon={CloudOff}
          tone="accent"
          title="Not confirmed yet"
          description="Our server didn’t answer. Check your connection."
        />
        <ListRow
          icon={ShieldCheck}
          tone="primary"
          title="No need to buy again"
          description="We retry each time you open the app, and Premium turns on by itself."
        />
      </RowGroup>
    </PaywallLayout>
  );
}
