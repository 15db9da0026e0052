import { View } from "react-native";

export const CARD_CLASS_NAME = "rounded-card border border-border bg-card";

export function Card({ className = "", ...viewProps }) {
  return <View className={`${CARD_CLASS_NAME} p-4 ${className}`} {...viewProps} />;
}
