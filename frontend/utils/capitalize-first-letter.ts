/** Spanish weekday and month names are lower-case, even where they start a label. */
export const capitalizeFirstLetter = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);
