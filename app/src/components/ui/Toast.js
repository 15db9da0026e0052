import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { getErrorMessage } from "../../entities/errorMessages";
import { MAX_CONTENT_WIDTH } from "../../styles/tokens";
import { Notice } from "./Notice";

/** Toasts appear below the header row, so they never cover "Need help now". */
const HEADER_CLEARANCE = 76;

function createRenderer(kind, icon) {
  return function renderToast({ text1, isVisible }) {
    if (!isVisible) return null;
    return (
      <View className="w-full px-4" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        <View className="rounded-panel" style={{ boxShadow: "0 4px 16px #0F222640" }}>
          <Notice kind={kind} icon={icon} title={text1} />
        </View>
      </View>
    );
  };
}

const renderers = {
  success: createRenderer("success", CircleCheck),
  error: createRenderer("error", CircleAlert),
  info: createRenderer("info", Info),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={renderers} topOffset={insets.top + HEADER_CLEARANCE} />;
}

export function hideToast() {
  Toast.hide();
}

let areToastsMuted = false;

/** The app lock mutes toasts, because the hidden screens can still raise one. */
export function setToastsMuted(isMuted) {
  areToastsMuted = isMuted;
  if (isMuted) hideToast();
}

/**
 * @param {"success" | "error" | "info"} [kind]
 * @param {{isPublic?: boolean}} [options] `isPublic` shows the toast while the app is locked too
 */
export function showToast(message, kind = "success", { isPublic = false } = {}) {
  if (areToastsMuted && !isPublic) return;
  Toast.show({
    type: kind,
    text1: message,
    visibilityTime: kind === "success" ? 2500 : 6000,
    onPress: hideToast,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), "error");
}
