import type { ReactElement } from 'react';
import { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import type { SceneColor } from '@/constants/artwork-colors';

type GradientName = 'sky' | 'mountain' | 'water' | 'beam' | 'shade';
type GradientStop = [offset: number, color: SceneColor, opacity?: number];

export type ScenePaint = SceneColor | GradientName;

const GRADIENT_STOPS: Record<GradientName, GradientStop[]> = {
  sky: [
    [0.04, 'skyHorizon'],
    [0.2, 'skyLow'],
    [0.34, 'skyMiddle'],
    [0.55, 'skyHigh'],
    [1, 'skyTop'],
  ],
  mountain: [
    [0.25, 'mountainShade'],
    [0.62, 'mountainMiddle'],
    [0.95, 'mountainHaze'],
  ],
  water: [
    [0, 'waterLight'],
    [0.4, 'waterMiddle'],
    [1, 'waterShade'],
  ],
  beam: [
    [0, 'carGlass', 0.8],
    [1, 'carGlass', 0],
  ],
  shade: [
    [0.3, 'textShade', 0.8],
    [0.65, 'textShade', 0.55],
    [0.88, 'textShade', 0.12],
    [1, 'textShade', 0],
  ],
};

/** The `fill` values that refer to the gradients of `<DeltaGradients idPrefix />`. */
export function getGradientFills(idPrefix: string): Record<GradientName, string> {
  return {
    sky: `url(#${idPrefix}sky)`,
    mountain: `url(#${idPrefix}mountain)`,
    water: `url(#${idPrefix}water)`,
    beam: `url(#${idPrefix}beam)`,
    shade: `url(#${idPrefix}shade)`,
  };
}

interface DeltaGradientsProps {
  idPrefix: string;
  colors: Record<SceneColor, string>;
}

export function DeltaGradients({ idPrefix, colors }: DeltaGradientsProps): ReactElement {
  const renderStops = (name: GradientName): ReactElement[] =>
    GRADIENT_STOPS[name].map(([offset, color, opacity = 1]) => (
      <Stop key={offset} offset={offset} stopColor={colors[color]} stopOpacity={opacity} />
    ));

  return (
    <Defs>
      <RadialGradient
        id={`${idPrefix}sky`}
        gradientUnits="userSpaceOnUse"
        cx={520}
        cy={190}
        r={430}
      >
        {renderStops('sky')}
      </RadialGradient>
      <RadialGradient
        id={`${idPrefix}shade`}
        gradientUnits="userSpaceOnUse"
        cx={0}
        cy={-20}
        r={470}
      >
        {renderStops('shade')}
      </RadialGradient>
      <RadialGradient
        id={`${idPrefix}water`}
        gradientUnits="userSpaceOnUse"
        cx={490}
        cy={150}
        r={480}
      >
        {renderStops('water')}
      </RadialGradient>
      <LinearGradient id={`${idPrefix}mountain`}>{renderStops('mountain')}</LinearGradient>
      <LinearGradient id={`${idPrefix}beam`}>{renderStops('beam')}</LinearGradient>
    </Defs>
  );
}
