import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSession} from './useSession';

/** Only root screens call this, so that a rejected token never interrupts guidance or discards an editor. */
export function useEndRejectedSession(): void {
  const isFocused = useIsFocused();
  const {isTokenRejected, endSession} = useSession();

  useEffect(() => {
    if (isFocused && isTokenRejected) void endSession();
  }, [endSession, isFocused, isTokenRejected]);
}
