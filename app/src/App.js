import { SourceSans3_400Regular } from "@expo-google-fonts/source-sans-3/400Regular";
import { SourceSans3_400Regular_Italic } from "@expo-google-fonts/source-sans-3/400Regular_Italic";
import { SourceSans3_600SemiBold } from "@expo-google-fonts/source-sans-3/600SemiBold";
import { SourceSans3_700Bold } from "@expo-google-fonts/source-sans-3/700Bold";
import { useFonts } from "expo-font";
import { useState } from "react";
import { View } from "react-native";

import { AppProviders } from "./AppProviders";
import { useStartUp } from "./hooks/useStartUp";
import { RootNavigator } from "./navigation/RootNavigator";
import { ErrorBoundary } from "./scenes/startUp/ErrorBoundary";
import { FailureScreen } from "./scenes/startUp/FailureScreen";
import { createServices } from "./services/createServices";

/** @param {{platform: object, apiUrl: string}} props `platform` holds the phone's adapters or their stand-ins */
export function App({ platform, apiUrl }) {
  const [services] = useState(() => createServices({ platform, apiUrl }));
  const { status, retry } = useStartUp(services);
  const [areFontsLoaded, fontError] = useFonts({
    SourceSans3_400Regular,
    SourceSans3_400Regular_Italic,
    SourceSans3_600SemiBold,
    SourceSans3_700Bold,
  });

  function renderContent() {
    if (status === "starting" || !(areFontsLoaded || fontError)) return <View className="flex-1 bg-header" />;
    if (status === "started") return <RootNavigator />;
    return (
      <FailureScreen
        title="Fretless couldn’t open"
        message="It’s nothing you did. If your phone is full, free up some space first."
        onRetry={retry}
      />
    );
  }

  return (
    <AppProviders services={services}>
      <ErrorBoundary onError={services.crashLog.recordError}>{renderContent()}</ErrorBoundary>
    </AppProviders>
  );
}
