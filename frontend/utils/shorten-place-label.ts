/** Drops the name of the home city, for where space is short. Other towns stay. */
export const shortenPlaceLabel = (label: string): string => label.replace(/, Stockton$/, '');
