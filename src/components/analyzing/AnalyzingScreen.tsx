import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

// TODO: build the content.
export function AnalyzingScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Analyzing" />}>{null}</Screen>;
}
