import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { type StackRoutes } from '@/constants/routes';

export const navigator = createNavigationContainerRef<StackRoutes>();

let waiting: (() => void) | undefined;

/** Opens a screen from outside any screen, as a tapped alert does, once navigation is ready. */
export function openRoute<Name extends keyof StackRoutes>(
  name: Name,
  params?: StackRoutes[Name],
): void {
  // Tabs are gone back to; any other screen opens afresh, over whatever is being edited.
  const action =
    name === 'Tabs'
      ? CommonActions.navigate(name, params, { pop: true })
      : StackActions.push(name, params);
  waiting = () => navigator.dispatch(action);
  if (navigator.isReady()) openWaitingRoute();
}

export function openWaitingRoute(): void {
  const open = waiting;
  waiting = undefined;
  open?.();
}
