import { formatDay, formatFullDay } from "../../entities/days";
import { formatCount } from "../../entities/formatting";
import { MOOD_LABELS, MOOD_VALUES } from "../../entities/moods";
import { formatTags } from "../../entities/worries";
import { lightColours as colours, moodColours } from "../../styles/tokens";

const CHART = { width: 660, left: 56, bottom: 90, stepHeight: 16, height: 108 };

// The page margin is padding, because the iOS print formatter ignores the margin of @page.
const STYLES = `
  @page { size: A4; margin: 0 }
  * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { padding: 32px 40px 0; color: ${colours.ink}; font: 11px/14px system-ui, sans-serif; overflow-wrap: anywhere }
  header { padding: 10px 16px; border-radius: 12px; background: ${colours.panel} }
  h1 { font-size: 22px; line-height: 28px }
  h2 { margin: 12px 0 4px; font-size: 14px; line-height: 18px }
  svg { display: block; width: 100%; height: ${CHART.height}px; font-size: 10px; fill: ${colours.muted} }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  td { padding: 3px 12px 3px 0; border-top: 1px solid ${colours.border}; vertical-align: top }
  td + td { width: 27%; padding-right: 0 }
  small, footer { color: ${colours.muted}; font-size: 10px; line-height: 12px }
  footer { margin-top: 14px }
`;

const escapeHtml = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** Isolates the text, so that right-to-left characters in it cannot reorder the figures beside it. */
const renderText = (text) => `<bdi>${escapeHtml(text)}</bdi>`;

const renderSection = (title, body) => (body ? `<section><h2>${title}</h2>${body}</section>` : "");

const renderParagraph = (html) => (html ? `<p>${html}</p>` : "");

function renderTable(rows) {
  const body = rows.map(([name, detail]) => `<tr><td>${name}</td><td>${detail}</td></tr>`).join("");
  return body ? `<table>${body}</table>` : "";
}

function renderMoodChart(series) {
  const { width, height, left, bottom, stepHeight } = CHART;
  const getY = (mood) => bottom - mood * stepHeight;
  const dayWidth = (width - left) / series.length;
  const gridLines = MOOD_VALUES.map(
    (mood) =>
      `<path d="M${left} ${getY(mood)}H${width}" stroke="${colours.track}"/>` +
      `<text y="${getY(mood) + 4}">${mood} ${MOOD_LABELS[mood]}</text>`,
  );
  const bars = series.map(({ mood }, index) =>
    mood === null
      ? ""
      : `<rect x="${left + (index + 0.15) * dayWidth}" y="${getY(mood)}" width="${dayWidth * 0.7}" rx="2"
          height="${mood * stepHeight}" fill="${moodColours[mood]}" stroke="${colours.muted}" stroke-width="0.5"/>`,
  );
  return `<svg viewBox="0 0 ${width} ${height}" role="img" aria-label="Mood by day">
    ${gridLines.join("")}${bars.join("")}
    <text x="${left}" y="${height - 4}">${formatDay(series[0].day, "D MMM")}</text>
    <text x="${width}" y="${height - 4}" text-anchor="end">${formatDay(series.at(-1).day, "D MMM")}</text>
  </svg>`;
}

function renderMood({ series, entryCount, mean }) {
  if (entryCount === 0) return renderParagraph("No check-ins in this time.");
  const description = `Average ${mean.toFixed(1)} out of 5. I checked in on ${entryCount} of ${series.length} days.`;
  return renderParagraph(description) + renderMoodChart(series);
}

const renderEmotion = ({ word, count }) => `${renderText(word)} (${formatCount(count, "day")})`;

const renderWorryCells = ({ title, tags, firstDay, firstIntensity, intensity }) => [
  `<b>${renderText(title)}</b><br><small>${formatTags(tags)}</small>`,
  `<b>Now ${intensity} out of 10</b><br><small>Started at ${firstIntensity} on ${formatFullDay(firstDay)}</small>`,
];

const renderGoalCells = ({ title, targetPerWeek, checkedCount, dayCount }) => [
  renderText(title),
  `Done on ${checkedCount} of ${formatCount(dayCount, "day")}<br><small>My aim: ${targetPerWeek} a week</small>`,
];

const renderStrategy = ({ title, helpfulCount }) => `${renderText(title)} (${formatCount(helpfulCount, "time")})`;

/** Returns the page for a result of `createSummary`. It has no script, and its policy blocks every resource. */
export function renderSummaryHtml({ firstDay, lastDay, identity, note, mood, emotions, worries, goals, strategies }) {
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>My summary</title>
  <style>${STYLES}</style>
</head>
<body>
  <header>
    <h1>How I’ve been</h1>
    <p>${identity ? `${renderText(identity)} · ` : ""}${formatFullDay(firstDay)} to ${formatFullDay(lastDay)}</p>
  </header>
  ${renderSection("What I’d like to talk about", renderParagraph(note && renderText(note)))}
  ${renderSection("My mood", mood && renderMood(mood))}
  ${renderSection("Feelings I picked most", renderParagraph(emotions.map(renderEmotion).join(" · ")))}
  ${renderSection("My worries, and how big they feel", renderTable(worries.map(renderWorryCells)))}
  ${renderSection("What I’m working on", renderTable(goals.map(renderGoalCells)))}
  ${renderSection("What has helped", renderParagraph(strategies.map(renderStrategy).join(" · ")))}
  <footer>Made with Fretless from my own check-ins. I chose what to include. It isn’t an assessment or a diagnosis.</footer>
</body>
</html>`;
}
