import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { RouteParams } from '../../types/navigation';

/** Builds the action that leaves the stack as Home, still mounted, beneath one new screen. */
export function resetAboveHome<Name extends keyof RouteParams>(
  name: Name,
  params: RouteParams[Name],
): (state: NavigationState) => NavigationAction {
  return ({ routes: [home] }) =>
    CommonActions.reset({
      index: 1,
      routes: [
        { name: 'Home', key: home?.key },
        { name, params },
      ],
    });
}
