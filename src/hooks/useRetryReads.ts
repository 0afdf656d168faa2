import { useReadProblemStore, useSessionStore } from './useStores';

/** Returns a function that repeats the reads of the session and of the visible screen. */
export function useRetryReads(): () => void {
  const clearReadProblem = useReadProblemStore((state) => state.clearReadProblem);
  const reloadSession = useSessionStore((state) => state.reloadSession);
  return () => {
    clearReadProblem();
    void reloadSession();
  };
}
