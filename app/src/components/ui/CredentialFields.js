import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";

import { normaliseCode } from "../../entities/credentials";
import { fonts } from "../../styles/tokens";
import { IconButton } from "./Button";
import { TextField } from "./TextField";

const VERBATIM_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false, spellCheck: false };

export const INVALID_EMAIL_MESSAGE = "That doesn’t look like an e-mail address.";

export function EmailField(fieldProps) {
  return <TextField label="E-mail" inputMode="email" autoComplete="email" {...VERBATIM_INPUT_PROPS} {...fieldProps} />;
}

export function PasswordField(fieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      autoComplete="current-password"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          label={isVisible ? "Hide characters" : "Show characters"}
          icon={isVisible ? EyeOff : Eye}
          onPress={() => setIsVisible(!isVisible)}
          className="mr-1"
        />
      }
      {...VERBATIM_INPUT_PROPS}
      {...fieldProps}
    />
  );
}

export function CodeField({ onChangeText, ...fieldProps }) {
  return (
    <TextField
      label="Six-digit code"
      inputMode="numeric"
      autoComplete="one-time-code"
      maxFontSizeMultiplier={1.3}
      onChangeText={(text) => onChangeText(normaliseCode(text))}
      style={{ fontFamily: fonts.bold, fontSize: 28, letterSpacing: 10, textAlign: "center" }}
      {...fieldProps}
    />
  );
}

export function RecoveryCodeField(fieldProps) {
  return <TextField label="Recovery code" autoComplete="off" {...VERBATIM_INPUT_PROPS} {...fieldProps} />;
}
