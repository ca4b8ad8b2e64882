/** Without this prop, which its types leave out, a FlatList renders every cell again when one item changes. */
export const STEADY_CELLS: object = { strictMode: true };
