import { ErrorState } from "../../components/ui/EmptyState";
import { useSyncStatus } from "../../hooks/useSyncStatus";

/** Says why something did not load: `offlineMessage` without a connection, and otherwise to try again. */
export function LoadFailure({ offlineMessage, onRetry }) {
  const { isOnline } = useSyncStatus();
  if (!isOnline) return <ErrorState title="This needs a connection" message={offlineMessage} onRetry={onRetry} />;
  return (
    <ErrorState
      title="That didn’t load"
      message="Your connection may be weak. Try again in a moment."
      onRetry={onRetry}
    />
  );
}
