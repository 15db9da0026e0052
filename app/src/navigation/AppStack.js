import { createStackNavigator, TransitionPresets } from "@react-navigation/stack";
import { useReducedMotion } from "react-native-reanimated";

import { CALMING_SCREENS } from "./calmingScreens";

// The default of 50 pt would take drags from sliders and horizontal lists, which start at the gutter.
const BACK_SWIPE_EDGE_WIDTH = 24;

const Stack = createStackNavigator();

/** A stack of `screens`, an object of components by route name, and the calming screens. It opens on the first. */
export function AppStack({ screens }) {
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    ...TransitionPresets.SlideFromRightIOS,
    headerShown: false,
    gestureResponseDistance: BACK_SWIPE_EDGE_WIDTH,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: "none" }),
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {Object.entries({ ...screens, ...CALMING_SCREENS }).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
