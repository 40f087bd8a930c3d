/** `records` is in creation sequence, which breaks ties between instants. */
export function sortNewestFirst<Item>(
  records: readonly Item[],
  getInstant: (record: Item) => string,
): Item[] {
  return [...records]
    .reverse()
    .sort(
      (first, second) =>
        Date.parse(getInstant(second)) - Date.parse(getInstant(first)),
    );
}
