import { screen, waitFor } from "@testing-library/react-native";

import { HttpError } from "../../../../../dev/fakeServer";
import { createAccountServer, openSettings } from "../../../../../dev/testing/accountRoutes";
import { pressButton, pressControl, setOnline, typeInto } from "../../../../../dev/testing/interactions";
import { createWorryFields } from "../../../../../dev/testing/testDevice";
import { getLocalDay } from "../../../entities/days";

describe("export", () => {
  async function openExport(handleRequest = () => ({ chats: [] })) {
    const server = createAccountServer();
    server.setRoute("GET /export", handleRequest);
    return openSettings("Export my data", { server });
  }

  it("regression case 24: shows the failure and shares nothing when the write fails", async () => {
    const { platform } = await openExport();
    platform.files.writeError = new Error("ENOSPC");
    await pressButton("Export everything");
    expect(await screen.findByText(/We couldn’t make the file/)).toBeOnTheScreen();
    expect(platform.sharing.sharedFiles).toEqual([]);
  });

  it("cancels the request when the member leaves the screen", async () => {
    const server = createAccountServer();
    const exportRequests = [];
    function fetch(request) {
      if (!request.url.endsWith("/export")) return server.fetch(request);
      exportRequests.push(request);
      return new Promise((_resolve, reject) => request.signal.addEventListener("abort", () => reject(new Error())));
    }
    await openSettings("Export my data", { server, fetch });
    await pressButton("Export everything");
    await pressButton("Back");
    await waitFor(() => expect(exportRequests[0].signal.aborted).toBe(true));
  });

  it("says that it needs a connection", async () => {
    const { platform } = await openExport();
    await setOnline({ platform }, false);
    await pressButton("Export everything");
    expect(await screen.findByText(/We can’t reach Fretless/)).toBeOnTheScreen();
  });
});

describe("summary", () => {
  const ROWS = {
    worries: [
      createWorryFields({ title: "<b>Exams</b> & more", notes: "Worry note" }),
      createWorryFields({ title: "Dad" }),
    ],
    goals: [{ title: "Bed by ten", area: "sleep", target_per_week: 3 }],
    mood_entries: [{ mood: 2, emotions: ["Lonely"], note: "Mood note", logged_for: getLocalDay(Date.now()) }],
    journal_entries: [{ body: "Journal text" }],
  };
  const openSummary = (rows = ROWS) => openSettings(/^Summary to share/, { rows });

  async function shareSummary({ platform }) {
    await pressButton("Make my PDF");
    await waitFor(() => expect(platform.sharing.sharedFiles).toHaveLength(1));
    return platform.sharing.sharedFiles[0].text;
  }

  it("holds only mood scores by default", async () => {
    const html = await shareSummary(await openSummary());
    expect(html).toContain("Average 2.0 out of 5. I checked in on 1 of 30 days.");
    expect(html).not.toMatch(/Sam|Exams|Dad|Bed by ten|Lonely|Worry note|Mood note|Journal text/);
  });

  it("adds only the chosen worry, without its notes", async () => {
    const device = await openSummary();
    await pressControl("checkbox", /Exams/);
    const html = await shareSummary(device);
    expect(html).toContain("&#60;b&#62;Exams&#60;/b&#62; &#38; more");
    expect(html).not.toMatch(/Dad|Worry note/);
  });

  it("refuses an empty page", async () => {
    await openSummary();
    await pressControl("switch", "Mood chart");
    await pressButton("Make my PDF");
    expect(await screen.findByText("Pick at least one thing to put on the page.")).toBeOnTheScreen();
  });

  it("refuses a note of 401 characters", async () => {
    const { platform } = await openSummary();
    await typeInto("What I’d like to talk about", "a".repeat(401));
    await pressButton("Make my PDF");
    expect(platform.sharing.sharedFiles).toEqual([]);
  });

  it("disables a fourth goal", async () => {
    await openSummary({ goals: ["A", "B", "C", "D"].map((title) => ({ title, area: "sleep", target_per_week: 3 })) });
    for (const title of ["A", "B", "C"]) await pressControl("checkbox", title);
    expect(screen.getByRole("checkbox", { name: "D" })).toBeDisabled();
  });
});

describe("deletion", () => {
  it("is not offered without the transcript policy", async () => {
    const server = createAccountServer();
    server.setRoute("GET /service", () => {
      throw new HttpError(503, "unavailable");
    });
    await openSettings("Delete account", { server });
    await screen.findByText("This page didn’t load");
    expect(screen.queryByRole("button", { name: "Delete my account" })).toBeNull();
  });

  it("is disabled offline", async () => {
    const { platform } = await openSettings("Delete account");
    await setOnline({ platform }, false);
    expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  });

  it("keeps the member signed in when the server fails", async () => {
    const { server, services } = await openSettings("Delete account");
    server.setRoute("DELETE /account", () => {
      throw new HttpError(503, "unavailable");
    });
    await pressButton("Delete my account");
    await pressButton("Delete for good");
    await screen.findByText(/Fretless is having a moment/);
    expect(services.auth.state.getState().status).toBe("signedIn");
  });
});
