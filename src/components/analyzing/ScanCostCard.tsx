import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import type { ScanFailure } from '../../helpers/scan/submitScan';
import { FREE_SCAN_LIMIT } from '../../types/entitlement';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';

type Props = { failure: ScanFailure; isCostUnknown: boolean };

/** Tells a free user what the failed scan cost. It claims only what the app knows. */
export function ScanCostCard({ failure, isCostUnknown }: Props): ReactElement | null {
  const { isPremium, freeScansLeft } = useEntitlement();
  if (isPremium) return null;

  function getText(): { title: string; description: string } {
    if (failure === 'quota_exhausted') {
      return {
        title: 'Some tools are always free',
        description: 'Checklist, Calendar and Guidance.',
      };
    }
    if (isCostUnknown) {
      return {
        title: 'Retrying now won’t count twice',
        description: 'Even if the last try went through.',
      };
    }
    return {
      title:
        freeScansLeft > 0
          ? `You still have ${freeScansLeft} of ${FREE_SCAN_LIMIT} free checks`
          : 'This try cost nothing',
      description:
        failure === 'offline' ? 'Checklist and Guidance work offline.' : 'No check was used.',
    };
  }

  return (
    <RowGroup>
      <ListRow icon={Check} {...getText()} />
    </RowGroup>
  );
}
