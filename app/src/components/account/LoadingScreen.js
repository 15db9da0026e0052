import { getErrorMessage } from "../../entities/errorMessages";
import { ErrorState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { Skeleton } from "../ui/Skeleton";

/** Stands in for a screen whose data has not arrived: a skeleton, or `error` with a retry. */
export function LoadingScreen({ title, error, onRetry }) {
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState title="This page didn’t load" message={getErrorMessage(error)} onRetry={onRetry} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
