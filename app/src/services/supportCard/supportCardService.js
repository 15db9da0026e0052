import { findRisks, findRowRisks, getCardKind, getDraftSource, getTableSource } from "../../entities/supportCard";
import { createValueCache } from "../storage/valueCache";

const PENDING_KEY = "pending";
const HANDLED_PREFIX = "handled/";

const listFingerprints = (risks) => risks.map(({ fingerprint }) => fingerprint);

/**
 * Decides when the support card is due: when a save on this device, or a draft left behind, has a risk phrase that its
 * entry did not have before. Rows that arrive by sync raise no card. It has no access to the network or to a log.
 *
 * `state.values.pending` is the kind of the card that awaits acknowledgement. The only other stored values are the
 * fingerprints already handled for each draft, which last as long as the draft.
 */
export function createSupportCardService({ store, drafts, storage }) {
  const cache = createValueCache(storage, "support_card/");
  const openDraftKeys = new Set();
  let isEnabled = false;
  let loading = Promise.resolve();

  const getHandled = (draftKey) => cache.getValue(HANDLED_PREFIX + draftKey) ?? [];

  function markHandled(draftKey, risks) {
    if (risks.length === 0) return;
    cache.setValue(HANDLED_PREFIX + draftKey, [...new Set([...getHandled(draftKey), ...listFingerprints(risks)])]);
  }

  function raiseCard(risks, knownFingerprints) {
    const known = new Set(knownFingerprints);
    const newRisks = risks.filter(({ fingerprint }) => !known.has(fingerprint));
    if (newRisks.length > 0) cache.setValue(PENDING_KEY, getCardKind(newRisks, cache.getValue(PENDING_KEY)));
  }

  async function checkSavedRow({ table, row, previousRow }) {
    const source = getTableSource(table);
    const risks = source ? findRowRisks(source, row) : [];
    if (risks.length === 0) return;
    const draftKeys = [...openDraftKeys].filter((draftKey) => getDraftSource(draftKey) === source);
    await loading;
    if (!isEnabled) return;
    raiseCard(risks, [...listFingerprints(findRowRisks(source, previousRow)), ...draftKeys.flatMap(getHandled)]);
    draftKeys.forEach((draftKey) => markHandled(draftKey, risks));
  }

  function findDraftRow(draftKey) {
    const { table, draftPrefix, keyField } = getDraftSource(draftKey);
    return store.getRows(table).find((row) => draftPrefix + row[keyField] === draftKey);
  }

  /** `originalRow` is the draft's row when its editor opened, for the case that the row has since been deleted. */
  async function checkDraft(draftKey, draft, originalRow) {
    const source = getDraftSource(draftKey);
    const risks = findRisks(draft);
    // If the table cannot be loaded, the draft is compared with the rows in memory, which errs towards showing the card.
    if (risks.length > 0) await store.loadTable(source.table).catch(() => {});
    await loading;
    if (!isEnabled) return;
    const rowRisks = risks.length > 0 ? findRowRisks(source, findDraftRow(draftKey) ?? originalRow) : [];
    raiseCard(risks, [...listFingerprints(rowRisks), ...getHandled(draftKey)]);
    if (drafts.getValue(draftKey) !== undefined) markHandled(draftKey, risks);
    else if (getHandled(draftKey).length > 0) cache.removeValue(HANDLED_PREFIX + draftKey);
  }

  store.addSaveListener(checkSavedRow);

  return {
    state: cache.state,

    /** Restores an unacknowledged card, and checks the drafts that the previous launch left. */
    async enable() {
      isEnabled = true;
      const storedDrafts = drafts.state.getState().values;
      // A failed read must not stop new text from being checked.
      loading = cache.load().catch(() => {});
      await loading;
      const handledDraftKeys = Object.keys(cache.state.getState().values)
        .filter((key) => key.startsWith(HANDLED_PREFIX))
        .map((key) => key.slice(HANDLED_PREFIX.length));
      for (const draftKey of new Set([...Object.keys(storedDrafts), ...handledDraftKeys])) {
        if (getDraftSource(draftKey)) await checkDraft(draftKey, storedDrafts[draftKey]);
      }
    },

    disable() {
      isEnabled = false;
      return cache.unload();
    },

    /**
     * Call it when an editor of `draftKey` opens, and call the result when the editor closes. Only then is the draft
     * checked, so that typing is never interrupted. A discarded draft is checked as it last stood.
     */
    watchDraft(draftKey) {
      if (!getDraftSource(draftKey)) return undefined;
      const originalRow = findDraftRow(draftKey);
      let lastDraft = drafts.getValue(draftKey);
      const unsubscribe = drafts.state.subscribe(({ values }) => {
        lastDraft = values[draftKey] ?? lastDraft;
      });
      openDraftKeys.add(draftKey);
      return () => {
        unsubscribe();
        openDraftKeys.delete(draftKey);
        checkDraft(draftKey, lastDraft, originalRow);
      };
    },

    acknowledge: () => cache.removeValue(PENDING_KEY),
  };
}
