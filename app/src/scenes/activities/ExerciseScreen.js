import { LinearGradient } from "expo-linear-gradient";
import X from "lucide-react-native/icons/x";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ContentColumn } from "../../components/ui/ScreenBody";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { useTheme } from "../../context/ThemeContext";

/** The dark, full-screen shell of a timed exercise. It scrolls only when large text leaves no other way to fit. */
export function ExerciseScreen({ children }) {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-header">
      <LinearGradient colors={[`${colours.backdrop}8C`, `${colours.backdrop}00`]} style={StyleSheet.absoluteFill} />
      <ScreenHeader isTransparent backIcon={X} backLabel="Close" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
        <ContentColumn className="grow items-center gap-3 pb-5">{children}</ContentColumn>
      </ScrollView>
    </View>
  );
}
