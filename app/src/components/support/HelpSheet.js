import { useState } from "react";

import { useHelplines } from "../../hooks/useHelplines";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { CountrySheet } from "./CountrySheet";
import { EmergencyButton, HelplineList } from "./HelplineList";

/** Mount it to open it. */
export function HelpSheet({ onClose }) {
  const { countryName } = useHelplines();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  return (
    <>
      <Sheet isOpen={!isChoosingCountry} onClose={onClose} title="Someone will listen">
        <Text tone="muted">You don’t need the right words, and no problem is too small.</Text>
        <EmergencyButton />
        <HelplineList />
        <Button
          variant="link"
          isCompact
          label={`${countryName} · Change country`}
          onPress={() => setIsChoosingCountry(true)}
        />
      </Sheet>
      <CountrySheet isOpen={isChoosingCountry} onClose={() => setIsChoosingCountry(false)} />
    </>
  );
}
