/** Returns a copy of `records`, sorted by descending `createdAt`. */
export const sortNewestFirst = (records) =>
  [...records].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
