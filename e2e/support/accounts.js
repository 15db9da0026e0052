import { randomUUID } from "node:crypto";
import { registerCounsellor, registerMember, setPassword } from "../../dev/seed/accounts";
import { seedHistory } from "../../dev/seed/history";
import { completeOnboarding, writeRows } from "../../dev/seed/rows";

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 8)}@fretless.test`;
}

/**
 * Creates a member through the API. The result's `rows` holds the completed rows by table.
 * @param {object} [options]
 * @param {boolean} [options.isOnboarded] False leaves the member before the readiness quiz.
 * @param {object} [options.profile] Profile fields of an onboarded member, such as `stage`.
 * @param {Record<string, object[]>} [options.rows] Partial rows by table.
 * @param {number} [options.historyDayCount] Days of generated history in every table.
 */
export async function createMember(backend, options = {}) {
  const { email = createUniqueEmail(), nickname = "Sam", ageBand = "15-17", password } = options;
  const { isOnboarded = true, profile, historyDayCount, rows = {} } = options;
  const account = await registerMember(backend, { email, nickname, ageBand });
  if (password) await setPassword(account, password);
  if (isOnboarded) await completeOnboarding(account, profile);
  const historyRows = historyDayCount ? await seedHistory(account, historyDayCount) : {};
  return { ...account, rows: { ...historyRows, ...(await writeRows(account, rows)) } };
}

export function createCounsellor(backend, { email = createUniqueEmail(), nickname = "Maya" } = {}) {
  return registerCounsellor(backend, { email, nickname });
}
