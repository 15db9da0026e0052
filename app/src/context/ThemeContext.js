import { vars } from "nativewind";
import { createContext, useContext } from "react";
import { useColorScheme, View } from "react-native";

import { darkColours, lightColours } from "../styles/tokens";

function createTheme(colours, isDark) {
  const variables = Object.fromEntries(Object.entries(colours).map(([name, value]) => [`--${name}`, value]));
  return { colours, isDark, variableStyle: vars(variables) };
}

const themes = { light: createTheme(lightColours, false), dark: createTheme(darkColours, true) };

const ThemeContext = createContext(themes.light);

/** @param {{appearance?: "system" | "light" | "dark"}} props */
export function ThemeProvider({ appearance = "system", children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  const theme = scheme === "dark" ? themes.dark : themes.light;
  return (
    <ThemeContext.Provider value={theme}>
      <View className="flex-1 bg-background" style={theme.variableStyle}>
        {children}
      </View>
    </ThemeContext.Provider>
  );
}

/** Colour values for code that cannot use a class: SVG, icons and Reanimated views. */
export function useTheme() {
  return useContext(ThemeContext);
}
