import { useStack } from '../navigation/routes';
import { useServices } from '../providers/ServicesProvider';
import { useAppSelector } from '../store';
import { useOnReturn } from './useOnReturn';

/** The one gate: `gate` runs an action now or, for a free user, on return from buying on the Paywall. */
export function usePremiumGate() {
  const { store } = useServices();
  const stack = useStack();
  const onReturn = useOnReturn();
  const locked = useAppSelector(({ premium }) => !premium.active);
  const unlocked = () => store.getState().premium.active;

  function gate(action: () => unknown) {
    if (unlocked()) return void action();
    onReturn(() => unlocked() && action());
    stack.navigate('Paywall');
  }
  return { locked, gate };
}
