import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { connectCounsellor, connectWaitingMember } from "../../../../../dev/testing/chatUsers";
import { pressButton, pressControl, setOnline, typeInto } from "../../../../../dev/testing/interactions";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

// The message list renders in batches on a timer, which would otherwise fire outside `act`.
jest.useFakeTimers();

const sendMemberMessage = (member, body) => act(() => member.sendMessage(member.sessionId, body));

async function openConsole(nicknames = [], { width = 1024 } = {}) {
  Dimensions.set({ window: { width, height: 768, scale: 2, fontScale: 1 } });
  const device = await launchSignedInDevice({ profile: { role: "counsellor", nickname: "Alex", stage: null } });
  const members = [];
  for (const nickname of nicknames) members.push(await connectWaitingMember(device.server, nickname));
  await renderApp(device);
  return { ...device, members };
}

async function openSession(options) {
  const device = await openConsole(["Jay"], options);
  await pressButton("Accept Jay");
  return { ...device, member: device.members[0], storedSession: device.server.chat.sessions[0] };
}

describe("the queue", () => {
  it("lists the longest wait first, and no member tab", async () => {
    await openConsole(["Jay", "Mo"]);
    const buttons = await screen.findAllByRole("button", { name: /^Accept / });
    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(["Accept Jay", "Accept Mo"]);
    expect(screen.queryAllByRole("tab")).toEqual([]);
  });

  it("plays the sound and a haptic for a new chat only while available", async () => {
    const { server, platform } = await openConsole();
    await act(() => connectWaitingMember(server, "Jay"));
    await pressControl("switch", "Available for chats");
    await act(() => connectWaitingMember(server, "Mo"));
    expect(platform.sound.playedCues).toHaveLength(1);
    expect(platform.haptics.played).toEqual(["warning"]);
  });

  it("keeps the screen awake while available", async () => {
    const { platform } = await openConsole();
    await pressControl("switch", "Available for chats");
    expect(screen.getByRole("switch", { name: "Available for chats" })).toBeChecked();
    expect(platform.keepAwake.lockCount).toBe(1);
  });

  it("does not offer a fourth chat", async () => {
    await openConsole(["Jay", "Mo", "Sam", "Riley"]);
    for (const nickname of ["Jay", "Mo", "Sam"]) await pressButton(`Accept ${nickname}`);
    expect(screen.getByRole("button", { name: "Accept Riley" })).toBeDisabled();
  });

  it("regression case 20: says so when another counsellor accepted first", async () => {
    const { server, userId, members } = await openConsole(["Jay"]);
    const [{ socket }] = server.chat.listConnections(userId);
    socket.isMuted = true;
    await act(async () => (await connectCounsellor(server, "Theo")).acceptChat(members[0].sessionId));
    socket.isMuted = false;
    await pressButton("Accept Jay");
    expect(await screen.findByText(/^That chat is no longer in the queue/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Message Jay")).toBeNull();
  });
});

describe("a session", () => {
  it("has its own draft", async () => {
    await openConsole(["Jay", "Mo"]);
    await pressButton("Accept Jay");
    await typeInto("Message Jay", "For Jay");
    await pressButton("Accept Mo");
    expect(screen.getByLabelText("Message Mo")).toHaveDisplayValue("");
    await pressButton(/^Jay, /);
    expect(screen.getByLabelText("Message Jay")).toHaveDisplayValue("For Jay");
  });

  it("marks a message in another chat as unread until it is opened, with a sound", async () => {
    const { members, platform } = await openConsole(["Jay", "Mo"]);
    await pressButton("Accept Jay");
    await pressButton("Accept Mo");
    await sendMemberMessage(members[0], "hello");
    await pressButton(/^Jay, .*1 unread$/);
    expect(screen.queryByText("1 unread")).toBeNull();
    expect(platform.sound.playedCues).toHaveLength(1);
  });

  it("shows that the member is away", async () => {
    const { server, storedSession } = await openSession();
    await act(async () => server.chat.expirePresence(storedSession.member.id));
    expect(screen.getByText(/^Jay is away/)).toBeOnTheScreen();
  });

  it("shows the escalation steps when risk is flagged", async () => {
    const { storedSession } = await openSession();
    await pressControl("switch", "Risk flag");
    expect(screen.getByText("Tell the supervisor on duty.")).toBeOnTheScreen();
    expect(storedSession.risk_flag).toBe(true);
  });

  it("puts a saved reply in the box without sending it", async () => {
    const { storedSession } = await openSession();
    await pressButton("Saved replies");
    await pressButton(/^Welcome/);
    expect(screen.getByLabelText("Message Jay")).toHaveDisplayValue("Hi, I’m glad you got in touch.");
    expect(storedSession.messages).toEqual([]);
  });

  it("returns to the queue at phone width after a hand-back", async () => {
    await openSession({ width: 390 });
    await pressButton("Hand back");
    await pressButton("Yes, hand back");
    expect(await screen.findByRole("button", { name: "Accept Jay" })).toBeOnTheScreen();
  });

  it("stays listed after a flagged chat ends, until it has a note", async () => {
    const { member, storedSession } = await openSession();
    await pressControl("switch", "Risk flag");
    await pressButton("Back to the chat");
    await act(async () => member.send({ type: "end", session_id: member.sessionId }));
    await pressButton("Close with a note");
    await pressButton("Save and close");
    expect(screen.getByText(/^Risk is flagged/)).toBeOnTheScreen();
    await typeInto("Close note", " Safe with their aunt. ");
    await pressButton("Save and close");
    expect(storedSession.note).toBe("Safe with their aunt.");
    expect(screen.queryByRole("button", { name: /^Jay, / })).toBeNull();
  });

  it("keeps the close note when it cannot be sent", async () => {
    const { platform } = await openSession();
    await pressButton("Close chat");
    await typeInto("Close note (optional)", "Talked about sleep.");
    await setOnline({ platform }, false);
    await pressButton("Save and close");
    expect(screen.getByText(/^We can’t reach Fretless/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Close note (optional)")).toHaveDisplayValue("Talked about sleep.");
  });
});
