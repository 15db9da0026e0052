// Registers the Jest mocks that the native UI libraries ship.
require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// FlashList renders no item until it has measured a size. Its own jestSetup.js replaces the component with an export
// that version 2.0.2 lacks, so only the measurement is mocked here.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// The preset reports version 1000.0, for which React Navigation uses a deprecated API. Its native animations end on a
// timer, outside `act`; with `isDisableAnimations` they end at once.
const { NativeModules, ReactNativeVersion } = require("react-native");
const { major, minor, patch } = ReactNativeVersion;
NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: { major, minor, patch },
  isDisableAnimations: true,
});

require("react-native-reanimated").setUpTests();
