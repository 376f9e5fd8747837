// react-native-maps publishes no mock. This one renders host elements that keep their props.

import { createElement, useImperativeHandle } from 'react';

export const mapCommands = { fitToCoordinates: jest.fn(), setCamera: jest.fn() };

export const Marker = 'Marker';
export const Circle = 'Circle';
export const Polyline = 'Polyline';

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mapCommands);
  return createElement('MapView', props);
}
