import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useServices } from '../../helpers/app/appContext';
import { formatRenewalStatus, PLAN_LABELS } from '../../helpers/billing/planText';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import { ListRow } from '../common/ListRow';

export function CurrentPlanRow(): ReactElement {
  const { clock } = useServices();
  const { plan, expiresAt } = useEntitlement();
  return (
    <ListRow
      icon={Sparkles}
      tone="solidAccent"
      title={plan ? `${PLAN_LABELS[plan].name} plan` : 'Premium'}
      description={expiresAt ? formatRenewalStatus(expiresAt, clock.now()) : undefined}
    />
  );
}
