import { execFileSync } from "node:child_process";

export const SAMPLE_RATE = 32000;

// Bit-exact output omits encoder version tags, so unchanged input produces an unchanged file.
const MP4_OPTIONS = ["-movflags", "+faststart", "-fflags", "+bitexact", "-map_metadata", "-1"];
const PCM_OPTIONS = ["-f", "f32le", "-ar", String(SAMPLE_RATE), "-ac", "1"];

function runFfmpeg(inputOptions, outputOptions, processOptions) {
  const ffmpegArguments = ["-v", "error", "-y", ...inputOptions, "-threads", "2", ...outputOptions];
  return execFileSync("nice", ["ffmpeg", ...ffmpegArguments], { ...processOptions, maxBuffer: Infinity });
}

/** Decodes `path` through the audio `filter` into mono samples at SAMPLE_RATE. */
export function decodeAudio(path, filter) {
  const bytes = runFfmpeg(["-i", path], ["-af", filter, ...PCM_OPTIONS, "-"]);
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

/** Encodes mono `samples` as AAC in an .m4a container. */
export function encodeAudio(samples, outputPath, bitrate) {
  runFfmpeg([...PCM_OPTIONS, "-i", "-"], ["-c:a", "aac", "-b:a", bitrate, ...MP4_OPTIONS, outputPath], {
    input: samples,
  });
}

/** Encodes the SVG files matching `framePattern` and mono `samples` as H.264 Main and AAC. */
export function encodeVideo({ framePattern, frameRate, fontConfigPath, samples, outputPath }) {
  const videoOptions = ["-c:v", "libx264", "-profile:v", "main", "-pix_fmt", "yuv420p", "-crf", "25"];
  const tuningOptions = ["-preset", "faster", "-tune", "animation", "-g", String(frameRate * 4)];
  const colourOptions = ["-vf", "scale=out_color_matrix=bt709", "-colorspace", "bt709"];
  runFfmpeg(
    ["-threads", "2", "-framerate", String(frameRate), "-i", framePattern, ...PCM_OPTIONS, "-i", "-"],
    [...videoOptions, ...tuningOptions, ...colourOptions, "-c:a", "aac", "-b:a", "56k", ...MP4_OPTIONS, outputPath],
    { input: samples, env: { ...process.env, FONTCONFIG_FILE: fontConfigPath } },
  );
}
