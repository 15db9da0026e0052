import { useNavigation } from "@react-navigation/native";

import { Avatar } from "../../components/avatar/Avatar";
import { ListRow } from "../../components/ui/ListRow";
import { formatAgeBand } from "../../entities/ageBands";

const AVATAR = { shape: "blob", colour: "mint", eyes: "dots", mouth: "smile" };

/** A counsellor's profile is set by the service, so only a member's opens the editor. */
export function ProfileCard({ profile }) {
  const navigation = useNavigation();
  const roleProps =
    profile.role === "member"
      ? {
          subtitle: `Age ${formatAgeBand(profile.age_band)} · Change nickname or age`,
          onPress: () => navigation.navigate("Profile"),
        }
      : { subtitle: "Counsellor" };
  return <ListRow isCard leading={<Avatar avatar={AVATAR} size={48} />} title={profile.nickname} {...roleProps} />;
}
