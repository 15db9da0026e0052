import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ToastHost } from "./components/ui/Toast";
import { ServicesProvider } from "./context/ServicesContext";
import { ThemeProvider } from "./context/ThemeContext";
import { usePreference } from "./hooks/usePreference";

function PreferredThemeProvider({ children }) {
  const [appearance] = usePreference("appearance", "system");
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

export function AppProviders({ services, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <PreferredThemeProvider>
              <StatusBar style="light" />
              {children}
              <ToastHost />
            </PreferredThemeProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
