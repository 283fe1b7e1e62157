import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

// TODO: build the content.
export function ScaleScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Scale" />}>{null}</Screen>;
}
