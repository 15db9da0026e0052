import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";

import { Avatar } from "../../components/avatar/Avatar";
import { HelpPill } from "../../components/support/HelpPill";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { ContentColumn } from "../../components/ui/ScreenBody";
import { Heading, Text } from "../../components/ui/Text";
import { useTheme } from "../../context/ThemeContext";
import { useAuth } from "../../hooks/useAuth";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";

const SIGNED_OUT_MESSAGES = {
  session_expired: "You’ve been signed out. Sign in again and everything will be where you left it.",
  account_deleted: "Your account has been deleted, and this phone has been cleared.",
};

const SIDE_AVATAR_OVERLAP = 68;

function WelcomeIllustration({ scale }) {
  const { colours } = useTheme();
  const avatarProps = { scribbleTone: "white", isAnimated: true };
  return (
    <View className="grow justify-end bg-header pb-7">
      <View className="absolute inset-x-0 -bottom-px">
        <Svg width="100%" height={52} viewBox="0 0 100 52" preserveAspectRatio="none">
          <Path d="M0 52Q50-48 100 52Z" fill={colours.background} />
        </Svg>
      </View>
      <View className="flex-row items-end justify-center">
        <View className="mb-1" style={{ marginRight: -SIDE_AVATAR_OVERLAP * scale }}>
          <Avatar
            avatar={{ shape: "cloud", colour: "lilac", eyes: "tired", mouth: "frown" }}
            intensity={6}
            size={160 * scale}
            {...avatarProps}
          />
        </View>
        <View className="z-10 -mb-1">
          <Avatar
            avatar={{ shape: "spiky", colour: "apricot", eyes: "wide", mouth: "wavy" }}
            intensity={10}
            size={224 * scale}
            {...avatarProps}
          />
        </View>
        <View className="mb-1" style={{ marginLeft: -SIDE_AVATAR_OVERLAP * scale }}>
          <Avatar
            avatar={{ shape: "drop", colour: "mint", eyes: "calm", mouth: "smile" }}
            intensity={2}
            size={172 * scale}
            {...avatarProps}
          />
        </View>
      </View>
    </View>
  );
}

export function WelcomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const signedOutMessage = SIGNED_OUT_MESSAGES[useAuth().signedOutReason];
  return (
    <View className="flex-1 bg-background">
      <View
        className="flex-row items-center justify-between bg-header px-4 pb-3"
        style={{ paddingTop: insets.top + 12 }}
      >
        <Text variant="title" tone="onHeader" maxFontSizeMultiplier={1.2}>
          Fretless
        </Text>
        <HelpPill />
      </View>
      <ScrollView
        bounces={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + (isShortWindow ? 12 : 24) }}
      >
        <WelcomeIllustration scale={isShortWindow ? 0.62 : 1} />
        <ContentColumn maxWidth={440} className={`grow justify-center gap-3 ${isShortWindow ? "pt-1" : "pt-6"}`}>
          <Heading variant={isShortWindow ? "title" : "display"} maxFontSizeMultiplier={1.4} className="text-center">
            Give your worry a face.{"\n"}Then watch it shrink.
          </Heading>
          <Text tone="muted" className={`text-center ${isShortWindow ? "mb-0" : "mb-5"}`}>
            Free tools for tough days,{"\n"}and real counsellors to chat to.
          </Text>
          {signedOutMessage && <Notice message={signedOutMessage} />}
          <Button label="Create account" onPress={() => navigation.navigate("CreateAccount")} />
          <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate("SignIn")} />
          <Text variant="caption" tone="muted" className="text-center">
            No ads. No tracking. Nothing to pay.
          </Text>
        </ContentColumn>
      </ScrollView>
    </View>
  );
}
