import type { ComponentProps, ReactElement } from 'react';
import type { PurchaseResult } from '../../helpers/billing/purchaseStore';
import { Notice } from '../common/Notice';

/** Every other result has a view of its own. */
const NOTICES: Partial<Record<PurchaseResult, ComponentProps<typeof Notice>>> = {
  cancelled: { tone: 'accent', title: 'Purchase canceled', message: 'You weren’t charged.' },
  refused: {
    tone: 'danger',
    title: 'The store declined the purchase',
    message: 'No charge. Check your payment method.',
  },
  store_unreachable: {
    tone: 'danger',
    title: 'The purchase didn’t finish',
    message: 'Try again. If you were charged, tap Restore.',
  },
  rejected: {
    tone: 'danger',
    title: 'The store didn’t confirm this purchase',
    message: 'Try again. If you were charged, tap Restore.',
  },
};

type Props = { result: PurchaseResult };

export function PurchaseNotice({ result }: Props): ReactElement | null {
  const notice = NOTICES[result];
  return notice ? <Notice {...notice} /> : null;
}
