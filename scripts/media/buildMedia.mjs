// Usage: npm run media [-- TARGET...], where TARGET is "sounds" or the slug of a podcast or video. Default: all.
import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";
import { parse } from "yaml";
import { writeVideo } from "./animation.mjs";
import { encodeAudio } from "./ffmpeg.mjs";
import { formatCaptions, renderNarration } from "./narration.mjs";
import { writeSounds } from "./sounds.mjs";

const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const ITEMS_DIRECTORY = join(ROOT_DIRECTORY, "server/content/items");
const MEDIA_DIRECTORY = join(ROOT_DIRECTORY, "server/content/media");
const SOUNDS_DIRECTORY = join(ROOT_DIRECTORY, "app/assets/sounds");

const DEPENDENCY_PROBES = {
  ffmpeg: ["ffmpeg", ["-version"]],
  "festival festvox-us-slt-hts": ["festival", ["--batch", "(voice_cmu_us_slt_arctic_hts)"]],
};

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function checkDependencies() {
  const missingPackages = Object.entries(DEPENDENCY_PROBES)
    .filter(([, probe]) => spawnSync(...probe).status !== 0)
    .map(([packages]) => packages);
  if (missingPackages.length > 0) exitWithError(`Required Debian packages are missing: ${missingPackages.join(" ")}`);
}

function readItem(fileName) {
  const path = join(ITEMS_DIRECTORY, fileName);
  const source = readFileSync(path, "utf8").trimStart().replaceAll("\r\n", "\n");
  const [, frontMatter, transcript] = /^---\n(.*?)\n---\n(.*)$/s.exec(source) ?? [];
  if (!frontMatter) exitWithError(`${path} has no YAML front matter`);
  return { ...parse(frontMatter), slug: basename(fileName, ".md"), path, source, transcript };
}

function writeItemMedia({ slug, type, media, captions, path, source, transcript }) {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), "fretless-media-"));
  try {
    const narration = renderNarration(transcript, temporaryDirectory);
    const outputPath = join(MEDIA_DIRECTORY, media);
    if (type === "video") {
      writeVideo({ slug, narration, temporaryDirectory, outputPath });
      writeFileSync(join(MEDIA_DIRECTORY, captions), formatCaptions(narration.cues));
    } else {
      encodeAudio(narration.samples, outputPath, "56k");
    }
    writeFileSync(path, source.replace(/^duration_s:.*$/m, `duration_s: ${narration.durationSeconds}`));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

const builders = new Map([["sounds", () => writeSounds(SOUNDS_DIRECTORY)]]);
for (const item of readdirSync(ITEMS_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".md"))
  .map(readItem)) {
  if (item.media) builders.set(item.slug, () => writeItemMedia(item));
}

const targets = process.argv.length > 2 ? process.argv.slice(2) : [...builders.keys()];
const unknownTarget = targets.find((target) => !builders.has(target));
if (unknownTarget) exitWithError(`Unknown target "${unknownTarget}". Targets: ${[...builders.keys()].join(", ")}`);

checkDependencies();
for (const target of targets) {
  console.log(`Building ${target}`);
  builders.get(target)();
}
