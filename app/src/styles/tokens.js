/** Colours that keep their value in both colour schemes. */
const fixedColours = {
  white: "#FFFFFF",
  outline: "#134449",
  onHeader: "#FFFFFF",
  onHeaderMuted: "#E5F6FC",
  headerControl: "#FFFFFF26",
  headerTrack: "#0F22267A",
  activeTab: "#E1EFF4",
  highlight: "#F9D774",
  help: "#FCF0D3",
  onHelp: "#4A3606",
  success: "#DDF3E3",
  onSuccess: "#224E2D",
  error: "#F9DCD7",
  onError: "#5A2017",
  risk: "#D0563F",
  accent: "#F3EAF7",
  onAccent: "#5E2E6E",
  inputBorder: "#799092",
};

export const lightColours = {
  ...fixedColours,
  header: "#3D6874",
  primary: "#3D6874",
  onPrimary: "#FFFFFF",
  background: "#FAFDFD",
  backdrop: "#0F2226",
  card: "#FFFFFF",
  panel: "#E5F6FC",
  track: "#E1EFF4",
  selectedSegment: "#FFFFFF",
  border: "#C7DDDE",
  ink: "#134449",
  muted: "#4A5D5F",
  link: "#006386",
  danger: "#A3341F",
  positive: "#3A9A5C",
  chart: "#0084B2",
};

export const darkColours = {
  ...fixedColours,
  header: "#1F4049",
  primary: "#99DBF2",
  onPrimary: "#0F2226",
  background: "#0F2226",
  backdrop: "#000000",
  card: "#183238",
  panel: "#20424A",
  track: "#27474F",
  selectedSegment: "#3D6874",
  border: "#2F5059",
  ink: "#EEF9FA",
  muted: "#ACC3C5",
  link: "#99DBF2",
  danger: "#F3B9B0",
  positive: "#9ADAAA",
  chart: "#99DBF2",
};

/** Fill by mood value, 1 to 5. */
export const moodColours = { 1: "#F3B9B0", 2: "#F9DCD7", 3: "#F9E1A7", 4: "#BBE7C6", 5: "#9ADAAA" };

export const avatarColours = {
  apricot: "#F9B98A",
  lilac: "#CDB4EA",
  sky: "#99DBF2",
  lime: "#D9E58B",
  rose: "#F5A9C4",
  mint: "#9ADAC0",
  sun: "#F9D774",
  slate: "#B4C3D6",
};

export const cheekColour = "#F0786E";

/** Opaque fills for icon tiles. They take `outline` as their foreground in both colour schemes. */
export const tileColours = {
  apricot: "#FCEAD9",
  lilac: "#ECDCF2",
  sky: "#CDEEFA",
  lime: "#EFF4D3",
  rose: "#FAE1EA",
  mint: "#DDF3E3",
  sun: "#FCF0D3",
  slate: "#E2E9F1",
};

/** Translucent fill for a panel behind an avatar. It takes `ink` as its foreground in both colour schemes. */
export function getTint(avatarColour) {
  return `${avatarColours[avatarColour]}40`;
}

export const fonts = {
  regular: "SourceSans3_400Regular",
  italic: "SourceSans3_400Regular_Italic",
  semibold: "SourceSans3_600SemiBold",
  bold: "SourceSans3_700Bold",
};

export const typeStyles = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
};

export const radii = { card: 20, panel: 16, tile: 14 };

export const GUTTER = 16;

/** Content stays within this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
