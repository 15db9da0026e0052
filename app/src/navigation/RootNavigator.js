import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";

import { SheetHost } from "../components/ui/SheetHost";
import { useTheme } from "../context/ThemeContext";
import { useAuth } from "../hooks/useAuth";
import { useProfile } from "../hooks/useRows";
import { useServiceInfoRefresh } from "../hooks/useServiceInfo";
import { CreateAccountScreen } from "../scenes/auth/CreateAccountScreen";
import { EnterCodeScreen } from "../scenes/auth/EnterCodeScreen";
import { SecondStepScreen } from "../scenes/auth/SecondStepScreen";
import { SignInScreen } from "../scenes/auth/SignInScreen";
import { WelcomeScreen } from "../scenes/auth/WelcomeScreen";
import { OnboardingScreen } from "../scenes/onboarding/OnboardingScreen";
import { AppStack } from "./AppStack";
import { MemberNavigator } from "./MemberNavigator";

const SIGNED_OUT_SCREENS = {
  Welcome: WelcomeScreen,
  CreateAccount: CreateAccountScreen,
  SignIn: SignInScreen,
  EnterCode: EnterCodeScreen,
  SecondStep: SecondStepScreen,
};

const NAVIGATORS = {
  signedOut: <AppStack screens={SIGNED_OUT_SCREENS} />,
  onboarding: <AppStack screens={{ Onboarding: OnboardingScreen }} />,
  member: <MemberNavigator />,
};

function getNavigatorName(status, profile) {
  if (status !== "signedIn" || !profile) return "signedOut";
  return profile.stage ? "member" : "onboarding";
}

export function RootNavigator() {
  const { colours, isDark } = useTheme();
  const navigatorName = getNavigatorName(useAuth().status, useProfile());
  useServiceInfoRefresh();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colours.background } };
  return (
    // The key discards the navigation state, and any route parameter in it, when the account changes.
    <NavigationContainer key={navigatorName} theme={theme} documentTitle={{ enabled: false }}>
      <SheetHost>{NAVIGATORS[navigatorName]}</SheetHost>
    </NavigationContainer>
  );
}
