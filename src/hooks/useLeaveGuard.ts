import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useStack } from '../navigation/routes';
import { useConfirmDiscard } from './useConfirm';

/** Asks before Back throws an edit away. Returns a function that lifts the guard, for leaving after a save. */
export function useLeaveGuard(edited: boolean) {
  const stack = useStack();
  const confirmDiscard = useConfirmDiscard();
  const lifted = useRef(false);
  usePreventRemove(edited, async ({ data }) => {
    if (lifted.current || (await confirmDiscard())) {
      stack.dispatch(data.action);
    }
  });
  return () => {
    lifted.current = true;
  };
}
