import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { PHOTO_PRIVACY_TEXT } from '../../helpers/consent/privacyText';
import { useIsShortWindow } from '../../styles/useIsShortWindow';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

const ROWS = [
  { icon: Send, title: 'Who sees it', description: PHOTO_PRIVACY_TEXT.recipients },
  { icon: Clock, title: 'What they keep', description: PHOTO_PRIVACY_TEXT.providers },
  { icon: ShieldCheck, title: 'What we keep', description: PHOTO_PRIVACY_TEXT.ourServer },
];

type Props = { isVisible: boolean; onAgree: () => void; onDecline: () => void };

export function ConsentSheet({ isVisible, onAgree, onDecline }: Props): ReactElement {
  const isShort = useIsShortWindow();
  return (
    <Sheet
      isVisible={isVisible}
      title="Send your photo for a check?"
      onClose={onDecline}
      actions={
        <>
          <Button label="Agree and send" onPress={onAgree} />
          <Button label="Not now" variant="text" onPress={onDecline} />
        </>
      }
    >
      <RowGroup>
        {ROWS.map(({ icon, ...text }) => (
          // Without icons the text is shorter, and both buttons stay in view.
          <ListRow key={text.title} icon={isShort ? undefined : icon} {...text} />
        ))}
      </RowGroup>
      <Footnote text="You can withdraw this in Settings." />
    </Sheet>
  );
}
