import { useState } from 'react';

export interface Selection {
  selectedIds: string[];
  setSelected: (id: string, isSelected: boolean) => void;
}

/** The state of a group of checkboxes. */
export function useSelection(initialIds: string[]): Selection {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  return {
    selectedIds,
    setSelected(id, isSelected) {
      const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
      setSelectedIds(isSelected ? [...otherIds, id] : otherIds);
    },
  };
}
