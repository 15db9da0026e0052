import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";

import { SheetHost } from "../components/ui/SheetHost";
import { useTheme } from "../context/ThemeContext";
import { useAccountRefresh } from "../hooks/useAccount";
import { useScreenPrivacy } from "../hooks/useAppLock";
import { useAuth } from "../hooks/useAuth";
import { useProfile } from "../hooks/useRows";
import { useServiceInfoRefresh } from "../hooks/useServiceInfo";
import { LockScreen } from "../scenes/appLock/LockScreen";
import { CreateAccountScreen } from "../scenes/auth/CreateAccountScreen";
import { EnterCodeScreen } from "../scenes/auth/EnterCodeScreen";
import { SecondStepScreen } from "../scenes/auth/SecondStepScreen";
import { SignInScreen } from "../scenes/auth/SignInScreen";
import { WelcomeScreen } from "../scenes/auth/WelcomeScreen";
import { OnboardingScreen } from "../scenes/onboarding/OnboardingScreen";
import { AppStack } from "./AppStack";
import { CounsellorNavigator } from "./CounsellorNavigator";
import { LockGate } from "./LockGate";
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
  counsellor: <CounsellorNavigator />,
};

function getNavigatorName(status, profile) {
  if (status !== "signedIn" || !profile) return "signedOut";
  if (profile.role === "counsellor") return "counsellor";
  return profile.stage ? "member" : "onboarding";
}

function NavigationRoot({ children }) {
  const { colours, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colours.background } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}

// The lock has its own navigation state and sheets, so nothing opened from it can reach a member's screen.
const LOCKED_CONTENT = (
  <NavigationRoot>
    <AppStack screens={{ Lock: LockScreen }} />
  </NavigationRoot>
);

export function RootNavigator() {
  const navigatorName = getNavigatorName(useAuth().status, useProfile());
  useServiceInfoRefresh();
  useAccountRefresh();
  useScreenPrivacy();

  return (
    // The key discards the navigation state, and any route parameter in it, when the account changes.
    <LockGate key={navigatorName} lockedContent={LOCKED_CONTENT}>
      <NavigationRoot>{NAVIGATORS[navigatorName]}</NavigationRoot>
    </LockGate>
  );
}
