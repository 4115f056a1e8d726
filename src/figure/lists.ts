/** Joins lists end to end. With no JIT, `flat` and `flatMap` take many times as long. */
export const joined = <Item>(lists: Item[][]): Item[] => ([] as Item[]).concat(...lists);
