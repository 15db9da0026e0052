import { useState } from "react";

import { AGE_BAND_OPTIONS, getAgeEligibility } from "../../entities/ageBands";
import { getFieldErrorMessage } from "../../entities/errorMessages";
import { LIMITS } from "../../entities/generated/contract";
import { getFieldErrors } from "../../entities/rowSchemas";
import { useServiceInfo } from "../../hooks/useServiceInfo";
import { Field } from "../ui/Field";
import { ListGroup } from "../ui/ListRow";
import { SegmentedControl } from "../ui/SegmentedControl";
import { TextField } from "../ui/TextField";
import { ToggleRow } from "../ui/Toggle";

function getAgeError({ ageBand, eligibility, isAgeConfirmed, minimumAge }) {
  if (!ageBand) return "Pick your age.";
  if (eligibility === "eligible" || (eligibility === "unconfirmed" && isAgeConfirmed)) return undefined;
  return `You need to be ${minimumAge} or older for an account. “Need help now” is for any age.`;
}

/** The state of `ProfileFields`. As on the server, the minimum age does not apply to the band that `profile` already has. */
export function useProfileForm(profile) {
  const minimumAge = useServiceInfo().service?.minimum_age;
  const [nickname, setNickname] = useState(profile?.nickname ?? "");
  const [ageBand, setAgeBand] = useState(profile?.age_band ?? null);
  const [isAgeConfirmed, setIsAgeConfirmed] = useState(false);

  const eligibility = ageBand && (ageBand === profile?.age_band ? "eligible" : getAgeEligibility(ageBand, minimumAge));
  const errors = {
    nickname: getFieldErrorMessage(getFieldErrors("profiles", { nickname }).nickname, "Pick a nickname."),
    age: getAgeError({ ageBand, eligibility, isAgeConfirmed, minimumAge }),
  };
  return {
    fields: { nickname, age_band: ageBand },
    errors,
    isValid: !errors.nickname && !errors.age,
    ageToConfirm: eligibility === "unconfirmed" ? minimumAge : null,
    isAgeConfirmed,
    setNickname,
    setAgeBand,
    setIsAgeConfirmed,
  };
}

/** The nickname and age band. `form` comes from `useProfileForm`, and its errors show once `isSubmitted`. */
export function ProfileFields({ form, isSubmitted }) {
  const errors = isSubmitted ? form.errors : {};
  return (
    <>
      <TextField
        label="Nickname"
        hint="It doesn’t have to be your real name."
        value={form.fields.nickname}
        onChangeText={form.setNickname}
        lengthLimit={LIMITS.Nickname.maxLength}
        error={errors.nickname}
        autoComplete="nickname"
        autoCorrect={false}
      />
      <Field label="How old are you?" error={errors.age}>
        <SegmentedControl
          label="How old are you?"
          options={AGE_BAND_OPTIONS}
          value={form.fields.age_band}
          onChange={form.setAgeBand}
        />
        {form.ageToConfirm !== null && (
          <ListGroup>
            <ToggleRow
              title={`I’m ${form.ageToConfirm} or older`}
              isOn={form.isAgeConfirmed}
              onChange={form.setIsAgeConfirmed}
            />
          </ListGroup>
        )}
      </Field>
    </>
  );
}
