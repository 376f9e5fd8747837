import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

const CELL_PROPS = { dataSet: { listCell: '' } };
// FlashList takes no style for the parent of its cells.
const PARENT_RULE = 'div:has(> [data-list-cell]) { reading-flow: source-order }';

/** Recycled cells are in any order in the document, so this orders them for Tab and screen readers. */
export function ListCell({ index, style, ...viewProps }: ViewProps & { index: number }): ReactNode {
  const orderStyle: ViewStyle & { readingOrder: string } = { readingOrder: String(index) };
  return (
    <>
      <style href="list-cell" precedence="default">
        {PARENT_RULE}
      </style>
      <View {...viewProps} {...CELL_PROPS} style={[style, orderStyle]} />
    </>
  );
}
