import { Field } from "../../components/ui/Field";
import { Slider } from "../../components/ui/Slider";
import { useServices } from "../../context/ServicesContext";
import { LIMITS } from "../../entities/generated/contract";

const { minimum, maximum } = LIMITS.Intensity;

export function IntensityField({ label, value, onChange }) {
  const { haptics } = useServices().platform;

  function changeValue(intensity) {
    haptics.playSelection();
    onChange(intensity);
  }

  return (
    <Field label={label} valueText={`${value} / ${maximum}`}>
      <Slider
        label={label}
        value={value}
        valueText={`${value} out of ${maximum}`}
        minimum={minimum}
        maximum={maximum}
        onChange={changeValue}
      />
    </Field>
  );
}
