// Does what Metro and NativeWind's runtime do in a build, and skip under Jest.
const { StyleSheet } = require("nativewind");
const { Platform } = require("react-native");
require("react-native-css-interop/dist/runtime/components");

const { compileStylesheet } = require("../nativeStyles/compileStylesheet");

StyleSheet.registerCompiled(compileStylesheet(Platform.OS));
