import { v5 as createUuidV5 } from "uuid";

/** Returns a quest template, as the API serves it. Its id depends only on `title`. */
export function createQuestTemplate(title, overrides) {
  return {
    id: createUuidV5(title, createUuidV5.URL),
    title,
    stage: "preparation",
    area: "other",
    xp: 10,
    ...overrides,
  };
}
