import type { StackScreenProps } from '@react-navigation/stack';
import type { RouteParams } from '../types/navigation';

export type ScreenProps<RouteName extends keyof RouteParams> = StackScreenProps<
  RouteParams,
  RouteName
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RouteParams {}
  }
}
