import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

// TODO: build the content.
export function PaywallScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Paywall" />}>{null}</Screen>;
}
