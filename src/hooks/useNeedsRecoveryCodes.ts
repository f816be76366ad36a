import { useGetRecoveryCodeStatusQuery } from '../services/api';

export function useNeedsRecoveryCodes(): boolean {
  // Every tab's header asks, and one answer serves them all.
  const { data } = useGetRecoveryCodeStatusQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  return data?.remainingCount === 0;
}
