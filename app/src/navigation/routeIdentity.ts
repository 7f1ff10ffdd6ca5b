import type { NavigationAction } from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';

/** Returns the values of the params in `path`, or undefined if it has none. Query params are ignored. */
export function getSubjectId(path: string, params: object = {}): string | undefined {
  return path
    .match(/:\w+/g)
    ?.map((segment) => (params as Record<string, string>)[segment.slice(1)])
    .join('/');
}

type NavigatePayload = { name: string; params?: object; pop?: boolean };

/**
 * Pushes a second route for a subject that is already in the stack. The default router moves the earlier
 * route to the top, which removes it from the back history. `navigate` still reuses the focused route.
 */
export const preserveRouteOrder: NativeStackNavigatorProps['UNSTABLE_router'] = (router) => ({
  getStateForAction(state, action, options) {
    function needsNewRoute({ type, payload }: NavigationAction): boolean {
      if (type !== 'NAVIGATE') return type === 'PUSH';
      const { name, params, pop } = payload as NavigatePayload;
      if (pop) return false;
      const getId = options.routeGetIdList[name];
      const focusedRoute = state.routes[state.index];
      return focusedRoute?.name !== name || getId?.(focusedRoute) !== getId?.({ params });
    }
    return needsNewRoute(action)
      ? router.getStateForAction(
          state,
          { ...action, type: 'PUSH' },
          { ...options, routeGetIdList: {} },
        )
      : router.getStateForAction(state, action, options);
  },
});
