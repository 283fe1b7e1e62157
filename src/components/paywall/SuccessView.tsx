import type { ReactElement } from 'react';
import { useAnnouncement } from '../../helpers/accessibility/useAnnouncement';
import type { PaywallOrigin } from '../../types/navigation';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { BenefitList } from './BenefitList';
import { CurrentPlanRow } from './CurrentPlanRow';
import { PaywallLayout } from './PaywallLayout';

const TITLE = 'Premium is on';

const SUBTITLES: Record<PaywallOrigin, string> = {
  quota: 'Thank you. Your next check is ready.',
  retake: 'Thank you. You can retake your photo now.',
  upload: 'Thank you. Your photo is waiting.',
  history: 'Thank you. Your history is unlocked.',
  save: 'Thank you. Your result is waiting.',
  settings: 'Thank you for supporting Swarmlens.',
};

type Props = { origin: PaywallOrigin; onContinue: () => void; onClose: () => void };

export function SuccessView({ origin, onContinue, onClose }: Props): ReactElement {
  useAnnouncement(TITLE);
  return (
    <PaywallLayout
      title={TITLE}
      subtitle={SUBTITLES[origin]}
      onClose={onClose}
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <BenefitList />
      <RowGroup>
        <CurrentPlanRow />
      </RowGroup>
      <Footnote text="Change or cancel any time from Settings." />
    </PaywallLayout>
  );
}
