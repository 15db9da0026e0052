import Feather from "lucide-react-native/icons/feather";

import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { ItemHeader, RelatedItems } from "./ItemParts";
import { ITEM_TYPES } from "./itemTypes";
import { MarkdownBody } from "./MarkdownBody";

/** An article or a story. */
export function ArticleView({ item }) {
  return (
    <Screen title={ITEM_TYPES[item.type].label}>
      <ItemHeader item={item} />
      {item.type === "story" && (
        <Notice icon={Feather} message="This story is made up. The feelings in it are common." />
      )}
      <MarkdownBody markdown={item.body_md} />
      <RelatedItems item={item} />
    </Screen>
  );
}
