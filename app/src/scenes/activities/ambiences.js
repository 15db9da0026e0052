import droneSound from "../../../assets/sounds/drone.m4a";
import rainSound from "../../../assets/sounds/rain.m4a";
import wavesSound from "../../../assets/sounds/waves.m4a";

export const AMBIENCES = {
  rain: { label: "Rain", source: rainSound },
  waves: { label: "Waves", source: wavesSound },
  drone: { label: "Hum", source: droneSound },
  none: { label: "None", source: null },
};
