import { describeAvatar } from "../../entities/avatars";
import { Avatar } from "../avatar/Avatar";

/** The avatar of a worry row, sized by its intensity and resting once it is resolved. */
export function WorryAvatar({ worry, ...avatarProps }) {
  return (
    <Avatar
      avatar={worry.avatar}
      intensity={worry.intensity}
      isResting={worry.status === "resolved"}
      label={describeAvatar(worry.avatar)}
      {...avatarProps}
    />
  );
}
