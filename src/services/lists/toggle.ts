/** Adds or removes one option, keeping the chosen ones in the order of all the options. */
export const toggle = <Option>(
  all: readonly Option[],
  chosen: readonly Option[],
  option: Option
): Option[] => all.filter((each) => chosen.includes(each) !== (each === option));
