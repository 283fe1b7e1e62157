import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { PHOTO_PRIVACY_TEXT } from '../../helpers/consent/privacyText';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

type Props = { isVisible: boolean; onAgree: () => void; onDecline: () => void };

export function ConsentSheet({ isVisible, onAgree, onDecline }: Props): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title="Send this photo to be read?"
      onClose={onDecline}
      actions={
        <>
          <Button label="Agree and send" onPress={onAgree} />
          <Button label="Not now" variant="text" onPress={onDecline} />
        </>
      }
    >
      <RowGroup>
        <ListRow icon={Send} title="Who sees it" description={PHOTO_PRIVACY_TEXT.recipients} />
        <ListRow icon={Clock} title="What they keep" description={PHOTO_PRIVACY_TEXT.providers} />
        <ListRow
          icon={ShieldCheck}
          title="What we keep"
          description={PHOTO_PRIVACY_TEXT.ourServer}
        />
      </RowGroup>
      <Footnote text="We ask once. You can withdraw this in Settings." />
    </Sheet>
  );
}
