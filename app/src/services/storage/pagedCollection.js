/** JSON length at which a page is full. A larger record has a page to itself. */
const MAX_PAGE_LENGTH = 16_000;

const getJsonLength = (value) => JSON.stringify(value).length;

/**
 * Records with an `id`, stored in pages under "<name>/<page index>", so that a write costs the same whatever the record
 * count. New records go to the last page. Memory changes only after the page is stored. The caller serialises all calls.
 *
 * A record that outgrows its page moves to a later one, which is written first. After an interruption between the two
 * writes the later copy wins, and the earlier page is rewritten before any other change.
 *
 * @param {string[]} storedKeys the keys in `storage`; those of other collections are ignored
 * @param {() => void} onChange called after each load and each page write
 */
export function createPagedCollection({ storage, name, storedKeys, onChange }) {
  const prefix = `${name}/`;
  const unloadedPageIndexes = storedKeys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .sort((first, second) => second - first);
  let lastPageIndex = unloadedPageIndexes[0] ?? 0;
  /** @type {Map<number, object[]>} */
  const pages = new Map();
  const locations = new Map();
  const stalePageIndexes = new Set();

  const getPage = (pageIndex) => pages.get(pageIndex) ?? [];
  const getCurrentRecords = (pageIndex) =>
    stalePageIndexes.has(pageIndex)
      ? getPage(pageIndex).filter((record) => locations.get(record.id)?.pageIndex === pageIndex)
      : getPage(pageIndex);

  async function writePage(pageIndex, records) {
    await (records.length > 0
      ? storage.setValue(prefix + pageIndex, records)
      : storage.removeValue(prefix + pageIndex));

    for (const record of getCurrentRecords(pageIndex)) locations.delete(record.id);
    for (const record of records) {
      if (locations.has(record.id)) stalePageIndexes.add(locations.get(record.id).pageIndex);
      locations.set(record.id, { pageIndex, record });
    }
    if (records.length > 0) pages.set(pageIndex, records);
    else pages.delete(pageIndex);
    stalePageIndexes.delete(pageIndex);
    lastPageIndex = Math.max(lastPageIndex, pageIndex);
    onChange();
  }

  async function rewriteStalePages() {
    for (const pageIndex of stalePageIndexes) await writePage(pageIndex, getCurrentRecords(pageIndex));
  }

  /** Returns `[pageIndex, {recordsById}]` for each page that `changes` affects. */
  function planPages(changes) {
    const plans = new Map();
    let appendIndex = lastPageIndex;

    function getPlan(pageIndex) {
      if (!plans.has(pageIndex)) {
        const records = getPage(pageIndex);
        plans.set(pageIndex, {
          recordsById: new Map(records.map((record) => [record.id, record])),
          length: getJsonLength(records),
          isChanged: false,
        });
      }
      return plans.get(pageIndex);
    }

    function insertIfFits(plan, record) {
      const previous = plan.recordsById.get(record.id);
      const length = plan.length + getJsonLength(record) - (previous ? getJsonLength(previous) : 0);
      const otherRecordCount = plan.recordsById.size - (previous ? 1 : 0);
      if (length > MAX_PAGE_LENGTH && otherRecordCount > 0) return false;
      plan.recordsById.set(record.id, record);
      Object.assign(plan, { length, isChanged: true });
      return true;
    }

    for (const [id, record] of changes) {
      const location = locations.get(id);
      if (location) {
        const plan = getPlan(location.pageIndex);
        if (record && insertIfFits(plan, record)) continue;
        plan.recordsById.delete(id);
        Object.assign(plan, { length: plan.length - getJsonLength(location.record), isChanged: true });
      }
      while (record && !insertIfFits(getPlan(appendIndex), record)) appendIndex += 1;
    }
    return [...plans].filter(([, plan]) => plan.isChanged);
  }

  return {
    isLoaded: () => unloadedPageIndexes.length === 0,

    /** Loads up to `pageCount` more pages, newest first. */
    async load(pageCount = Infinity) {
      const pageIndexes = unloadedPageIndexes.slice(0, pageCount);
      if (pageIndexes.length === 0) return;
      const loadedPages = await storage.getValues(pageIndexes.map((pageIndex) => prefix + pageIndex));
      unloadedPageIndexes.splice(0, pageIndexes.length);
      pageIndexes.forEach((pageIndex, index) => {
        pages.set(pageIndex, loadedPages[index]);
        for (const record of loadedPages[index]) {
          if (locations.has(record.id)) stalePageIndexes.add(pageIndex);
          else locations.set(record.id, { pageIndex, record });
        }
      });
      onChange();
    },

    getRecord: (id) => locations.get(id)?.record,

    /** Returns the loaded records in storage order. */
    listRecords: () => [].concat(...[...pages.keys()].sort((first, second) => first - second).map(getCurrentRecords)),

    /**
     * Requires a fully loaded collection.
     * @param {Iterable<[string, object | null]>} changes the new record, or null to remove it, by id
     */
    async write(changes) {
      await rewriteStalePages();
      const plans = planPages(new Map(changes)).sort(([firstIndex], [secondIndex]) => secondIndex - firstIndex);
      for (const [pageIndex, plan] of plans) await writePage(pageIndex, [...plan.recordsById.values()]);
    },
  };
}
