import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { EMPTY_STATE_COLORS, type ArtworkScheme } from '@/constants/artwork-colors';
import { CAR_LAYERS } from './car-layers';
import { BACKDROP_LAYERS, SUBJECT_LAYERS, type EmptySubject } from './empty-layers';
import { PathLayers } from './path-layers';

export type { EmptySubject };

interface EmptyDrawingProps {
  scheme: ArtworkScheme;
  subject: EmptySubject;
}

/** The decorative drawing above the sentence of an empty, offline or error state. */
export function EmptyDrawing({ scheme, subject }: EmptyDrawingProps): ReactElement {
  const palette = EMPTY_STATE_COLORS[scheme];
  return (
    <Svg aria-hidden width={180} height={135} viewBox="0 0 200 150">
      <PathLayers layers={BACKDROP_LAYERS} palette={palette} />
      <PathLayers layers={SUBJECT_LAYERS[subject]} palette={palette} />
      {subject === 'routes' && (
        <PathLayers layers={CAR_LAYERS} palette={palette} transform="translate(40 131)" />
      )}
    </Svg>
  );
}
