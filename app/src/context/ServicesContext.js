import { createContext, useContext } from "react";

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** @returns {ReturnType<typeof import("../services/createServices").createServices>} */
export function useServices() {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices must be called below a ServicesProvider");
  return services;
}
