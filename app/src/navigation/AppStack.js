import { createStackNavigator, TransitionPresets } from "@react-navigation/stack";
import { useReducedMotion } from "react-native-reanimated";

const Stack = createStackNavigator();

/** A stack whose first screen is the first of `screens`, an object of components by route name. */
export function AppStack({ screens }) {
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    ...TransitionPresets.SlideFromRightIOS,
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: "none" }),
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
