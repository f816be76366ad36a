import { selectIsOffline } from '../shared/redux/connectionSlice';
import { useAppSelector } from '../shared/redux/hooks';

/** True without a network, and when the server does not answer on a working one. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
