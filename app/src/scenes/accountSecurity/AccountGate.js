import { useEffect } from "react";
import { useStore } from "zustand";

import { LoadingScreen } from "../../components/account/LoadingScreen";
import { useServices } from "../../context/ServicesContext";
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
  return <LoadingScreen title={title} error={error} onRetry={refresh} />;
}
