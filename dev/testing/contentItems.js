import { v5 as createUuidV5 } from "uuid";

/** Returns a whole library item, as the API serves it. Its id depends only on `slug`. */
export function createContentItem(slug, overrides) {
  return {
    id: createUuidV5(slug, createUuidV5.URL),
    slug,
    version: `${slug}-1`,
    type: "article",
    title: slug,
    summary: "A short summary.",
    topic: ["identity"],
    tags: [],
    stages: ["preparation"],
    age_bands: ["12-14", "15-17", "18-25"],
    duration_s: 180,
    body_md: "The body.",
    ...overrides,
  };
}

export function createMediaItem(slug, overrides) {
  return createContentItem(slug, {
    type: "podcast",
    media_url: `/media/${slug}.m4a`,
    media_size_bytes: 1_200_000,
    duration_s: 60,
    ...overrides,
  });
}
