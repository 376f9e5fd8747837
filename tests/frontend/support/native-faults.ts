// Mistakes that a browser tolerates and a phone does not.

import { screen } from '@testing-library/react-native';

// React Native translates `aria-*` props for these components only.
const TYPES_WITH_ARIA = ['View', 'Text', 'TextInput'];

const isControl = ({ type, props }) =>
  Boolean(props.onClick) || type === 'TextInput' || /Switch|Slider/.test(type);

function findFaults(node, ancestors) {
  if (typeof node === 'string') {
    return ancestors.at(-1).type === 'Text' ? [] : [`The string "${node}" is outside a Text`];
  }
  const faults = (node.children ?? []).flatMap((child) => findFaults(child, [...ancestors, node]));
  const label = node.props['aria-label'];
  if (label && !TYPES_WITH_ARIA.includes(node.type)) {
    faults.push(`${node.type} ignores the aria-label "${label}"`);
  }
  if (isControl(node) && ancestors.some(({ props }) => props.accessible)) {
    faults.push(
      `An accessible ancestor hides the control "${label ?? node.props.accessibilityLabel}" from VoiceOver`,
    );
  }
  return faults;
}

export const findNativeFaults = () =>
  [screen.toJSON()].flat().flatMap((root) => findFaults(root, []));
