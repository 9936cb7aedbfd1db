import { useServices } from '../context/ServicesContext';

/** Returns the handler of a Retry button: it fetches `query` and the rest of the open event. */
export function useRetry(query: { refetch: () => Promise<unknown> }): () => void {
  const { connection } = useServices();
  return () => {
    void query.refetch();
    connection.refresh();
  };
}
