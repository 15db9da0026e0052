import { COUNTRY_OPTIONS } from "../../entities/helplines";
import { useHelplines } from "../../hooks/useHelplines";
import { OptionList } from "../ui/OptionList";
import { Sheet } from "../ui/Sheet";

export function CountrySheet({ isOpen, onClose }) {
  const { countryCode, setCountryCode } = useHelplines();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Where are you?">
      <OptionList
        label="Helpline country"
        options={COUNTRY_OPTIONS}
        value={countryCode}
        onChange={(chosenCode) => {
          setCountryCode(chosenCode);
          onClose();
        }}
      />
    </Sheet>
  );
}
