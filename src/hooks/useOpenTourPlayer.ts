import { router, useNavigation } from 'expo-router';

/** Returns to the Tour player if it is in the stack, so that a second one is never opened. */
export function useOpenTourPlayer(): () => void {
  const rootStack = useNavigation('/');
  return () => {
    const isInStack = rootStack.getState()?.routes.some((route) => route.name === 'player');
    if (isInStack) router.dismissTo('/player');
    else router.push('/player');
  };
}
