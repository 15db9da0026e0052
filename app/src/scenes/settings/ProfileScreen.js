import { useState } from "react";

import { ProfileFields, useProfileForm } from "../../components/account/ProfileFields";
import { Intro } from "../../components/ui/Intro";
import { Screen } from "../../components/ui/Screen";
import { SubmitFooter } from "../../components/ui/SubmitFooter";
import { showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useProfile } from "../../hooks/useRows";

const AVATAR = { shape: "blob", colour: "mint", eyes: "dots", mouth: "smile" };

export function ProfileScreen({ navigation }) {
  const { store, platform } = useServices();
  const form = useProfileForm(useProfile());
  const [isSubmitted, setIsSubmitted] = useState(false);

  const save = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!form.isValid) return;
    await store.saveRow("profiles", form.fields);
    platform.haptics.playSuccess();
    showToast("Saved");
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen title="About you" footer={<SubmitFooter label="Save" action={save} />}>
      <Intro
        avatar={AVATAR}
        title="Just two things"
        message="A counsellor sees these when you chat. Your age also helps us pick helplines and things to read."
      />
      <ProfileFields form={form} isSubmitted={isSubmitted} />
    </Screen>
  );
}
