import { act, screen, waitFor, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { createFakeServer } from "../../../../../dev/fakeServer";
import { connectCounsellor, connectWaitingMember } from "../../../../../dev/testing/chatUsers";
import { pressButton, pressControl, setOnline, typeInto } from "../../../../../dev/testing/interactions";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

const HOUR_MS = 3_600_000;

// The message list renders in batches on a timer, which would otherwise fire outside `act`.
jest.useFakeTimers();

const sendEvent = ({ counsellor, session_id }, event) => act(async () => counsellor.send({ session_id, ...event }));
const sendReply = ({ counsellor, session_id }, body) => act(() => counsellor.sendMessage(session_id, body));

async function openChatTab(server = createFakeServer()) {
  const device = await launchSignedInDevice({ server });
  await renderApp(device);
  await pressControl("tab", "Chat");
  return device;
}

async function joinQueue(server = createFakeServer()) {
  const counsellor = await connectCounsellor(server);
  const device = await openChatTab(server);
  await pressButton("Start a chat");
  await pressButton("Join the queue");
  await screen.findByLabelText("Write a message");
  return { ...device, counsellor, session_id: server.chat.sessions.at(-1).id };
}

async function openConversation() {
  const device = await joinQueue();
  await sendEvent(device, { type: "accept" });
  return device;
}

async function sendMessage(text) {
  await typeInto("Write a message", text);
  await pressButton("Send");
}

describe("the Chat tab", () => {
  it("gives the wait estimate when a counsellor is available", async () => {
    const server = createFakeServer();
    await connectCounsellor(server);
    await openChatTab(server);
    expect(await screen.findByText(/^The wait is about 2 min/)).toBeOnTheScreen();
  });

  it("shows the next opening and the phone line in place of Start when closed", async () => {
    const server = createFakeServer({ getTime: () => Date.parse("2027-01-10T09:00:00Z") });
    server.chat.settings.openingIntervals = [{ opens_at: "2027-01-10T17:00:00Z", closes_at: "2027-01-10T22:00:00Z" }];
    await openChatTab(server);
    expect(await screen.findByText(/^It opens today at 5 pm/)).toBeOnTheScreen();
    expect(screen.getByText(/^0808 157 0192/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Start a chat" })).toBeNull();
  });

  it("opens from the help sheet on another screen", async () => {
    await renderApp(await launchSignedInDevice());
    await pressButton("Settings");
    await pressButton("Need help now");
    await pressButton("Chat with a counsellor");
    expect(await screen.findByRole("button", { name: "Start a chat" })).toBeOnTheScreen();
  });

  it("says to call when offline", async () => {
    await setOnline(await openChatTab(), false);
    expect(screen.getByText("You’re offline – call instead")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "In danger now? Call 000" })).toBeOnTheScreen();
  });

  it("shows the confidentiality limits and the retention before starting a chat", async () => {
    const { server } = await openChatTab();
    await pressButton("Start a chat");
    expect(screen.getByText(/^If someone is in serious danger/)).toBeOnTheScreen();
    expect(screen.getByText(/keeps the chat for 90 days/)).toBeOnTheScreen();
    expect(server.chat.sessions).toEqual([]);
  });

  it("shows the phone line when the connection is refused", async () => {
    const { server } = await openChatTab();
    await pressButton("Start a chat");
    server.chat.settings.isRefusingSockets = true;
    await pressButton("Join the queue");
    expect(await screen.findByText("We can’t reach chat")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Call Test Counselling/ })).toBeOnTheScreen();
  });
});

describe("waiting", () => {
  it("shows the position and keeps the screen awake", async () => {
    const server = createFakeServer();
    await connectWaitingMember(server, "Jay");
    const { platform } = await joinQueue(server);
    expect(screen.getByText("You’re number 2 in the queue")).toBeOnTheScreen();
    expect(platform.keepAwake.lockCount).toBe(1);
    expect(screen.queryByRole("button", { name: "Call 0808 157 0192" })).toBeNull();
  });

  it("offers the phone line when the last counsellor leaves", async () => {
    await sendEvent(await joinQueue(), { type: "availability", is_available: false });
    expect(screen.getByRole("button", { name: "Call 0808 157 0192" })).toBeOnTheScreen();
  });

  it("offers the phone line when hours end", async () => {
    const device = await joinQueue();
    device.server.chat.settings.openingIntervals = [];
    await sendEvent(device, { type: "heartbeat" });
    expect(screen.getByText("Chat hours have ended")).toBeOnTheScreen();
  });

  it("offers the phone line after 10 minutes by the server's clock", async () => {
    let serverOffsetMs = -HOUR_MS;
    const device = await joinQueue(createFakeServer({ getTime: () => Date.now() + serverOffsetMs }));
    expect(screen.queryByText("Sorry, this is taking a while")).toBeNull();
    await setOnline(device, false);
    serverOffsetMs += 11 * 60_000;
    await setOnline(device, true);
    expect(screen.getByText("Sorry, this is taking a while")).toBeOnTheScreen();
  });

  it("keeps the position during the breathing exercise, and tells of the counsellor's arrival", async () => {
    const device = await joinQueue();
    await pressButton("Breathe while you wait");
    await sendEvent(device, { type: "accept" });
    expect(screen.getByText("Alex is here")).toBeOnTheScreen();
    await pressButton("Go to your chat");
    expect(await screen.findByRole("button", { name: "End chat" })).toBeOnTheScreen();
  });

  it("leaves the queue after confirmation", async () => {
    const { server, platform } = await joinQueue();
    await pressButton("Leave");
    await pressButton("Leave the queue");
    expect(await screen.findByRole("button", { name: "Start a chat" })).toBeOnTheScreen();
    expect(server.chat.sessions).toMatchObject([{ state: "closed" }]);
    expect(platform.keepAwake.lockCount).toBe(0);
  });
});

describe("the conversation", () => {
  it("regression case 17: shows one bubble, marked sent, after a lost acknowledgement", async () => {
    const device = await openConversation();
    device.server.chat.listConnections(device.userId)[0].socket.isMuted = true;
    await sendMessage("hello");
    expect(screen.getByText("Sending…")).toBeOnTheScreen();
    await setOnline(device, false);
    expect(screen.getByText("Reconnecting…")).toBeOnTheScreen();
    await setOnline(device, true);
    expect(screen.getAllByLabelText("You: hello")).toHaveLength(1);
    expect(screen.getByText(/^Sent \d/)).toBeOnTheScreen();
  });

  it("regression case 22: keeps the box and Send in the view that avoids the keyboard", async () => {
    await openConversation();
    const avoidingView = screen.UNSAFE_getAllByType(KeyboardAvoidingView).find(({ props }) => props.behavior);
    expect(avoidingView.props.behavior).toBe("padding");
    expect(within(avoidingView).getByLabelText("Write a message")).toBeOnTheScreen();
    expect(within(avoidingView).getByRole("button", { name: "Send" })).toBeOnTheScreen();
  });

  it("announces a new message", async () => {
    await sendReply(await openConversation(), "Take your time.");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Alex: Take your time.");
  });

  it("keeps a message of 2,001 characters in the box", async () => {
    const { server } = await openConversation();
    await sendMessage("a".repeat(2001));
    expect(screen.getByLabelText("Write a message")).toHaveDisplayValue("a".repeat(2001));
    expect(screen.getByText(/too long for one message/)).toBeOnTheScreen();
    expect(server.chat.sessions[0].messages).toEqual([]);
  });

  it("stays live on another tab, with a badge and the draft", async () => {
    const device = await openConversation();
    await typeInto("Write a message", "half a thought");
    await pressButton("Back");
    await pressControl("tab", "Home");
    await sendReply(device, "Still here");
    await pressControl("tab", "Chat, 1 new message");
    await pressButton("Back to your chat");
    expect(await screen.findByLabelText("Alex: Still here")).toBeOnTheScreen();
    expect(screen.getByLabelText("Write a message")).toHaveDisplayValue("half a thought");
  });

  it("explains a return to waiting", async () => {
    const { server } = await openConversation();
    await act(async () => server.chat.expirePresence(server.chat.sessions[0].counsellor.id));
    expect(screen.getByText("Your counsellor lost their connection")).toBeOnTheScreen();
  });

  it("shows emergency options on a risk flag and stays usable", async () => {
    const device = await openConversation();
    await sendEvent(device, { type: "risk_flag", risk_flag: true });
    await pressButton("Call 000");
    await sendMessage("still here");
    expect(device.platform.linking.openedUrls).toEqual(["tel:000"]);
    expect(device.counsellor.listMessageBodies()).toEqual(["still here"]);
  });

  it("clears the transcript with Done after the chat has ended", async () => {
    const device = await openConversation();
    await sendReply(device, "Take care");
    await sendEvent(device, { type: "close" });
    expect(screen.getByText("Your counsellor ended the chat")).toBeOnTheScreen();
    await pressButton("Done");
    expect(device.services.chat.state.getState().sessions).toEqual({});
  });

  it("hides the chat at once on a quick exit while offline, and ends it on reconnect", async () => {
    const device = await openConversation();
    await sendReply(device, "Private reply");
    await setOnline(device, false);
    await pressButton("Quick exit");
    expect(screen.queryByText("Private reply", { includeHiddenElements: true })).toBeNull();
    expect(await screen.findByRole("tab", { name: "Chat" })).toBeOnTheScreen();
    await setOnline(device, true);
    await waitFor(() => expect(device.server.chat.sessions).toMatchObject([{ state: "closed" }]));
  });
});
