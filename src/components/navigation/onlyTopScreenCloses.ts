import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<ParamListBase>,
  Action
>;

const CLOSING = ['GO_BACK', 'POP', 'POP_TO', 'REPLACE'];

/**
 * A save ends by closing its screen. If the reply was slow and the collector has moved on, that would
 * close whichever screen is open by then. So a screen that is covered or gone closes nothing.
 */
export function onlyTopScreenCloses<Action extends NavigationAction>(
  stack: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const isLate = action.source !== undefined && action.source !== state.routes.at(-1)?.key;
      return isLate && CLOSING.includes(action.type)
        ? state
        : stack.getStateForAction(state, action, options);
    },
  };
}
