import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";

/**
 * @returns {{status: "loading" | "signedOut" | "signedIn", userId: string | null,
 *   signedOutReason: null | "logged_out" | "session_expired" | "account_deleted"}}
 */
export function useAuth() {
  return useStore(useServices().auth.state);
}
