import { memo } from "react";
import { Text as NativeText, View } from "react-native";
import Markdown, { MarkdownIt } from "react-native-markdown-display";

import { useContactActions } from "../../components/support/useContactActions";
import { Text } from "../../components/ui/Text";
import { useTheme } from "../../context/ThemeContext";
import { fonts, radii, typeStyles } from "../../styles/tokens";

const parser = MarkdownIt({ typographer: true, html: false });
parser.validateLink = (url) => /^(https|tel|sms):/i.test(url);

const HEADING_RULE_NAMES = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);
const READING_STYLE = { ...typeStyles.body, fontSize: 17, lineHeight: 26 };

const rules = {
  // Loading an image would tell its host what the member is reading.
  image: (node) => (
    <Text key={node.key} tone="muted">
      {node.attributes.alt}
    </Text>
  ),
  textgroup: (node, children, parents, styles) => (
    <NativeText
      key={node.key}
      role={HEADING_RULE_NAMES.includes(parents[0].type) ? "heading" : undefined}
      maxFontSizeMultiplier={2}
      style={styles.textgroup}
    >
      {children}
    </NativeText>
  ),
  // A line break in the source is where the author's editor wrapped, not where the phone should.
  softbreak: () => " ",
  link: (node, children, parents, styles, onLinkPress) => (
    <NativeText key={node.key} role="link" style={styles.link} onPress={() => onLinkPress(node.attributes.href)}>
      {children}
    </NativeText>
  ),
};

function createStyles(colours) {
  const createHeadingStyle = (typeStyle) => ({ ...typeStyle, marginTop: 10, marginBottom: 6 });
  const codeStyle = { backgroundColor: colours.panel, color: colours.ink, borderWidth: 0 };
  return {
    body: { ...READING_STYLE, color: colours.ink },
    paragraph: { marginTop: 0, marginBottom: 14 },
    ...Object.fromEntries(
      HEADING_RULE_NAMES.map((name, index) => [
        name,
        createHeadingStyle(index < 2 ? typeStyles.section : typeStyles.cardTitle),
      ]),
    ),
    // Each weight is its own font family, and a weight or slant on top of one makes Android use the system font.
    strong: { fontFamily: fonts.bold, fontWeight: "normal" },
    em: { fontFamily: fonts.italic, fontStyle: "normal" },
    link: { color: colours.link, fontFamily: fonts.semibold },
    bullet_list: { marginBottom: 8 },
    ordered_list: { marginBottom: 8 },
    list_item: { marginBottom: 6 },
    bullet_list_icon: { marginLeft: 4, fontFamily: fonts.bold },
    ordered_list_icon: { marginLeft: 4, fontFamily: fonts.bold },
    blockquote: {
      backgroundColor: colours.panel,
      borderLeftWidth: 0,
      borderRadius: radii.panel,
      marginLeft: 0,
      marginBottom: 14,
      paddingHorizontal: 16,
      paddingTop: 14,
    },
    hr: { backgroundColor: colours.border, marginTop: 6, marginBottom: 20 },
    table: { borderColor: colours.border, marginBottom: 14 },
    tr: { borderColor: colours.border },
    code_inline: { ...codeStyle, padding: 0 },
    code_block: codeStyle,
    fence: codeStyle,
  };
}

export const MarkdownBody = memo(function MarkdownBody({ markdown }) {
  const { colours } = useTheme();
  const { openWebsite } = useContactActions();

  function openLink(url) {
    openWebsite(url);
    // False stops the library from opening the URL as well.
    return false;
  }

  return (
    <View className="-mb-3">
      <Markdown markdownit={parser} rules={rules} style={createStyles(colours)} onLinkPress={openLink}>
        {markdown}
      </Markdown>
    </View>
  );
});
