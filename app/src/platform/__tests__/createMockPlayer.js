import { EventEmitter } from "expo";

/** Returns an event emitter with the methods that expo-audio's and expo-video's players share. */
export function createMockPlayer(properties) {
  const methods = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(), release: jest.fn() };
  return Object.assign(new EventEmitter(), methods, properties);
}
