import type { ReactElement } from 'react';
import { SelectField, SwitchField } from './fields';
import type { PreviewState } from './usePreviewState';

export function StoreSection(state: PreviewState): ReactElement {
  const { settings, isSubscribed, updateSettings, runAction } = state;
  return (
    <section>
      <h2>Store</h2>
      <SwitchField
        label="Premium"
        value={isSubscribed}
        onChange={(isPremium) => runAction((controls) => controls.setPremium(isPremium))}
      />
      <SwitchField
        label="Eligible for the trial"
        value={settings.isTrialEligible}
        onChange={(isTrialEligible) => updateSettings({ isTrialEligible })}
      />
      <SwitchField
        label="Store unreachable"
        value={settings.isStoreUnreachable}
        onChange={(isStoreUnreachable) => updateSettings({ isStoreUnreachable })}
      />
      <SelectField
        label="Next purchase"
        value={settings.purchaseOutcome}
        options={[
          ['purchased', 'Succeeds'],
          ['pending', 'Waits for approval'],
          ['cancelled', 'Is canceled'],
          ['refused', 'Is refused'],
        ]}
        onChange={(purchaseOutcome) => updateSettings({ purchaseOutcome })}
      />
      {settings.purchaseOutcome === 'pending' && (
        <div className="field">
          Waiting purchase
          <button onClick={() => runAction((controls) => controls.approvePendingPurchase())}>
            Approve
          </button>
        </div>
      )}
    </section>
  );
}
