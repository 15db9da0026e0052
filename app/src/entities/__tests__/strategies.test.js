import { matchStrategies, selectHelpfulStrategies } from "../strategies";

const createStrategy = (id, fields) => ({ id, tags: ["anxiety"], stages: ["preparation"], ...fields });
const createRating = (itemId, isHelpful) => ({ item_id: itemId, is_helpful: isHelpful });

function getMatchedIds(strategies, ratings = [], tags = ["anxiety"]) {
  return matchStrategies({ strategies, ratings, tags, stage: "preparation" }).map((strategy) => strategy.id);
}

describe("matchStrategies", () => {
  it("omits a strategy that shares no tag", () => {
    expect(getMatchedIds([createStrategy("a", { tags: ["anger"] }), createStrategy("b")])).toEqual(["b"]);
  });

  it("orders by the distance from the member's stage", () => {
    const strategies = [
      createStrategy("far", { stages: ["maintenance"] }),
      createStrategy("near", { stages: ["action"] }),
      createStrategy("exact"),
    ];
    expect(getMatchedIds(strategies)).toEqual(["exact", "near", "far"]);
  });

  it("raises a strategy that helped", () => {
    expect(getMatchedIds([createStrategy("a"), createStrategy("b")], [createRating("b", true)])).toEqual(["b", "a"]);
  });

  it("lowers a strategy that did not help", () => {
    expect(getMatchedIds([createStrategy("a"), createStrategy("b")], [createRating("a", false)])).toEqual(["b", "a"]);
  });

  it("ranks stage fit above helpfulness", () => {
    const strategies = [createStrategy("helpful", { stages: ["action"] }), createStrategy("exact")];
    expect(getMatchedIds(strategies, [createRating("helpful", true)])).toEqual(["exact", "helpful"]);
  });

  it("breaks a tie by the number of shared tags", () => {
    const strategies = [createStrategy("one"), createStrategy("two", { tags: ["anxiety", "stress"] })];
    expect(getMatchedIds(strategies, [], ["anxiety", "stress"])).toEqual(["two", "one"]);
  });
});

describe("selectHelpfulStrategies", () => {
  it("lists only what helped, the most helpful first", () => {
    const strategies = ["once", "never", "twice"].map((id) => createStrategy(id));
    const ratings = [
      createRating("once", true),
      createRating("never", false),
      createRating("twice", true),
      createRating("twice", true),
    ];
    expect(selectHelpfulStrategies(strategies, ratings)).toMatchObject([
      { id: "twice", helpfulCount: 2 },
      { id: "once", helpfulCount: 1 },
    ]);
  });
});
