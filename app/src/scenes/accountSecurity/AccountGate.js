import { useEffect } from "react";
import { useStore } from "zustand";

import { ErrorState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { useServices } from "../../context/ServicesContext";
import { getErrorMessage } from "../../entities/errorMessages";
import { useAccount } from "../../hooks/useAccount";

/**
 * Refreshes the account, and renders `children({account, devices, error})` once it is known. Until then it is a loading or
 * error screen. With `needsDevices` it also waits for the devices, which are not kept between launches.
 */
export function AccountGate({ title, needsDevices = false, children }) {
  const { state, refresh } = useServices().account;
  const { devices, error } = useStore(state);
  const account = useAccount();
  useEffect(() => {
    refresh();
  }, [refresh]);

  if (account && (devices || !needsDevices)) return children({ account, devices, error });
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState title="This page didn’t load" message={getErrorMessage(error)} onRetry={refresh} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
