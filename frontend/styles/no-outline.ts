/** Turns off a browser's focus ring, whose default style `auto` ignores the width. */
export const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 } as const;
