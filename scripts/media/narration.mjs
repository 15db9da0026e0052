import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { decodeAudio, SAMPLE_RATE } from "./ffmpeg.mjs";
import { renderDrone } from "./sounds.mjs";
import { getSampleCount, mixClips, normalisePeak, renderChime, renderSamples } from "./synthesis.mjs";

const SPEECH_RATE = 0.92;
const INTRO_SECONDS = 1.6;
const OUTRO_SECONDS = 2.5;
const SENTENCE_GAP_SECONDS = 0.5;
const PARAGRAPH_GAP_SECONDS = 0.6;
const BACKGROUND_GAIN = 0.07;
const PAUSE_PATTERN = /^[*_]\(Pause for (\d+) seconds\)[*_]$/;

// Trims Festival's leading and trailing silence, so that caption times match the speech.
const TRIM_FILTER = "silenceremove=start_periods=1:start_threshold=-55dB:start_silence=0.04,areverse";
const VOICE_FILTER = `highpass=f=80,treble=g=-2:f=6000,${TRIM_FILTER},${TRIM_FILTER}`;

/** Splits `transcript` into sentences. `paragraphIndex` counts spoken paragraphs only, not pause directions. */
function parseTranscript(transcript) {
  const segmenter = new Intl.Segmenter("en-GB", { granularity: "sentence" });
  const sentences = [];
  let paragraphIndex = 0;
  for (const paragraph of transcript.trim().split(/\n{2,}/)) {
    const pause = PAUSE_PATTERN.exec(paragraph);
    if (pause) {
      sentences.at(-1).gapSeconds = Number(pause[1]);
      continue;
    }
    [...segmenter.segment(paragraph.replaceAll("\n", " "))].forEach(({ segment }, sentenceIndex) => {
      sentences.push({ text: segment.trim(), paragraphIndex, sentenceIndex, gapSeconds: SENTENCE_GAP_SECONDS });
    });
    sentences.at(-1).gapSeconds += PARAGRAPH_GAP_SECONDS;
    paragraphIndex += 1;
  }
  return sentences;
}

/** Returns one sample array for each of `texts`. */
function synthesiseSpeech(texts, temporaryDirectory) {
  const wavePaths = texts.map((_, index) => join(temporaryDirectory, `${index}.wav`));
  const commands = texts.map((text, index) => {
    // Festival reads ASCII only.
    const asciiText = text.replaceAll("’", "'").replace(/[“”]/g, "");
    return `(utt.save.wave (utt.synth (Utterance Text ${JSON.stringify(asciiText)})) ${JSON.stringify(wavePaths[index])} 'riff)`;
  });
  const scriptPath = join(temporaryDirectory, "speech.scm");
  const setupCommands = [
    "(voice_cmu_us_slt_arctic_hts)",
    `(set! hts_engine_params (cons '("-r" ${SPEECH_RATE}) hts_engine_params))`,
  ];
  writeFileSync(scriptPath, [...setupCommands, ...commands].join("\n"));
  execFileSync("nice", ["festival", "--batch", scriptPath]);
  return wavePaths.map((path) => normalisePeak(decodeAudio(path, VOICE_FILTER), 0.7));
}

function renderBackground(durationSeconds) {
  const loop = renderDrone();
  return renderSamples(durationSeconds, (seconds) => {
    const fade = Math.min(1, seconds / INTRO_SECONDS, (durationSeconds - seconds) / OUTRO_SECONDS);
    return BACKGROUND_GAIN * fade * loop[getSampleCount(seconds) % loop.length];
  });
}

/** Returns the mixed soundtrack of `transcript` and one timed cue for each sentence. */
export function renderNarration(transcript, temporaryDirectory) {
  const sentences = parseTranscript(transcript);
  const recordings = synthesiseSpeech(
    sentences.map(({ text }) => text),
    temporaryDirectory,
  );
  let nextStartSeconds = INTRO_SECONDS;
  const cues = sentences.map((sentence, index) => {
    const startSeconds = nextStartSeconds;
    const endSeconds = startSeconds + recordings[index].length / SAMPLE_RATE;
    nextStartSeconds = endSeconds + sentence.gapSeconds;
    return { ...sentence, samples: recordings[index], startSeconds, endSeconds };
  });
  const durationSeconds = Math.ceil(cues.at(-1).endSeconds + OUTRO_SECONDS);
  const chime = renderChime({ frequencies: [262, 327.5, 393], intervalSeconds: 0.2, noteSeconds: 1.6, peak: 0.2 });
  const clips = [chime, renderBackground(durationSeconds)].map((samples) => ({ samples, startSeconds: 0 }));
  return { samples: mixClips(durationSeconds, [...clips, ...cues]), cues, durationSeconds };
}

/** Formats `cues` as WebVTT. Each caption extends into the following gap, so that short ones can be read. */
export function formatCaptions(cues) {
  const formatTimestamp = (seconds) => new Date(seconds * 1000).toISOString().slice(11, 23);
  const blocks = cues.map(
    ({ text, startSeconds, endSeconds }) =>
      `${formatTimestamp(startSeconds)} --> ${formatTimestamp(endSeconds + SENTENCE_GAP_SECONDS)}\n${text}\n`,
  );
  return ["WEBVTT\n", ...blocks].join("\n");
}
