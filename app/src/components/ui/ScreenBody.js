import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { GUTTER, MAX_CONTENT_WIDTH } from "../../styles/tokens";

/** Centres content and keeps it within `maxWidth`, with the gutter on both sides. */
export function ContentColumn({ maxWidth = MAX_CONTENT_WIDTH, className = "", ...viewProps }) {
  return (
    <View
      className={`w-full self-center ${className}`}
      style={{ maxWidth, paddingHorizontal: GUTTER }}
      {...viewProps}
    />
  );
}

/**
 * The scrolling part of a screen: `header` at full width, then `children`, then the virtualised rows of `list`.
 *
 * @param {object} props
 * @param {{data: unknown[], renderItem: Function, keyExtractor: Function}} [props.list] props for `FlashList`
 * @param {number} [props.keyboardOffset] distance kept between the caret and the keyboard
 */
export function ScreenBody({ header, list, maxWidth, bottomPadding, keyboardOffset = 24, children, ...scrollProps }) {
  const sharedProps = { keyboardShouldPersistTaps: "handled", scrollEventThrottle: 32, ...scrollProps };
  const content = (
    <>
      {header}
      <ContentColumn maxWidth={maxWidth} className="grow gap-4 py-4">
        {children}
      </ContentColumn>
    </>
  );

  if (!list) {
    return (
      <KeyboardAwareScrollView
        bottomOffset={keyboardOffset}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding }}
        {...sharedProps}
      >
        {content}
      </KeyboardAwareScrollView>
    );
  }
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      ListHeaderComponent={content}
      {...sharedProps}
      {...list}
      renderItem={(info) => (
        <ContentColumn maxWidth={maxWidth} className="pb-2.5">
          {list.renderItem(info)}
        </ContentColumn>
      )}
    />
  );
}
