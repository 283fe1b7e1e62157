import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '../../helpers/app/appContext';
import { useOpenUrl } from '../../helpers/app/useOpenUrl';
import { useRestore } from '../../helpers/billing/useRestore';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import { RowGroup } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Spinner } from '../common/Spinner';
import { CurrentPlanRow } from './CurrentPlanRow';
import { RestoreSheet } from './RestoreSheet';

const UPGRADE_TEXT = { title: 'Get Premium', description: 'Unlimited checks and your history' };
const UNVERIFIED_TEXT = { title: 'Confirm your purchase', description: 'No need to buy again' };

/** The Premium section of Settings. */
export function SubscriptionSection(): ReactElement {
  const navigation = useNavigation();
  const { billing } = useServices();
  const { activity, unverifiedPurchase } = useStore(useStores().purchase);
  const { isPremium } = useEntitlement();
  const restore = useRestore();
  const openUrl = useOpenUrl();
  return (
    <Section title="Premium">
      <RowGroup>
        {isPremium ? (
          <CurrentPlanRow />
        ) : (
          <ListRow
            icon={Sparkles}
            tone="accent"
            {...(unverifiedPurchase ? UNVERIFIED_TEXT : UPGRADE_TEXT)}
            onPress={() => navigation.navigate('Paywall', { origin: 'settings' })}
          />
        )}
        {(isPremium || unverifiedPurchase) && (
          <ListRow
            icon={CreditCard}
            title="Manage subscription"
            description="Change or cancel in your app store"
            trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
            onPress={() => openUrl(billing.getManageSubscriptionUrl())}
          />
        )}
        <ListRow
          icon={RotateCcw}
          title="Restore purchases"
          trailing={activity === 'restoring' ? <Spinner label="Restoring" /> : undefined}
          onPress={restore.start}
        />
      </RowGroup>
      <RestoreSheet restore={restore} />
    </Section>
  );
}
