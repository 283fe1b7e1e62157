import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../helpers/accessibility/useAnnouncement';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { ListRow } from '../common/ListRow';
import { PaywallLayout } from './PaywallLayout';

const TITLE = 'Waiting for approval';

type Props = { onClose: () => void };

export function PendingView({ onClose }: Props): ReactElement {
  useAnnouncement(TITLE);
  return (
    <PaywallLayout
      title={TITLE}
      subtitle="You haven’t been charged yet."
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <RowGroup>
        <ListRow
          icon={Check}
          tone="success"
          title="Request sent"
          description="The store has your order."
        />
        <ListRow
          icon={Hourglass}
          tone="accent"
          title="Approval needed"
          description="From a family organizer or your bank, or a payment that you still have to finish."
        />
        <ListRow
          icon={Sparkles}
          tone="neutral"
          title="Premium turns on by itself"
          description="You don’t need to wait on this screen."
        />
      </RowGroup>
      <Footnote text="If it isn’t approved, you pay nothing." />
    </PaywallLayout>
  );
}
