import Shuffle from "lucide-react-native/icons/shuffle";
import { useState } from "react";
import { ScrollView, View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { AvatarPartPreview } from "../../components/avatar/AvatarPartPreview";
import { IconButton } from "../../components/ui/Button";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Touchable } from "../../components/ui/Touchable";
import { AVATAR_OPTIONS, createRandomAvatar, describeAvatar } from "../../entities/avatars";
import { getTint, GUTTER } from "../../styles/tokens";

const PART_OPTIONS = [
  { value: "shape", label: "Shape" },
  { value: "colour", label: "Colour" },
  { value: "eyes", label: "Eyes" },
  { value: "mouth", label: "Mouth" },
];

export function AvatarBuilder({ avatar, intensity, onChange }) {
  const [part, setPart] = useState("shape");
  return (
    <View className="gap-3">
      <View className="items-center rounded-card py-2" style={{ backgroundColor: getTint(avatar.colour) }}>
        <Avatar avatar={avatar} intensity={intensity} size={168} label={describeAvatar(avatar)} isAnimated />
        <IconButton
          label="Shuffle the face"
          icon={Shuffle}
          variant="card"
          onPress={() => onChange(createRandomAvatar())}
          className="absolute right-3 top-3"
        />
      </View>
      <SegmentedControl label="Part to change" options={PART_OPTIONS} value={part} onChange={setPart} />
      <ScrollView
        key={part}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -GUTTER }}
        contentContainerStyle={{ paddingHorizontal: GUTTER }}
      >
        <View role="radiogroup" aria-label={`Choose the ${part}`} className="flex-row gap-1.5">
          {AVATAR_OPTIONS[part].map((option) => {
            const isSelected = option === avatar[part];
            const changedAvatar = { ...avatar, [part]: option };
            return (
              <Touchable
                key={option}
                role="radio"
                label={`${option} ${part}`}
                aria-checked={isSelected}
                onPress={() => onChange(changedAvatar)}
                className={`h-[52px] w-[52px] items-center justify-center rounded-tile bg-card ${isSelected ? "border-2 border-link" : "border border-border"}`}
              >
                <AvatarPartPreview part={part} avatar={changedAvatar} size={42} />
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
