import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors } from '../styles/theme';

const { surface, primary, primaryLight, accent } = colors;

const DRAWINGS = {
  calendar: (
    <>
      <Rect x={44} y={28} width={72} height={68} rx={10} fill={surface} />
      <Path d="M44 48h72M62 21v14M98 21v14" />
      <Path
        d="M60 64h6M77 64h6M94 64h6M60 80h6M77 80h6"
        stroke={primaryLight}
      />
      <Circle cx={98} cy={80} r={6} fill={accent} stroke="none" />
    </>
  ),
  people: (
    <>
      <Circle cx={102} cy={50} r={11} fill={primaryLight} />
      <Path d="M86 96V88a18 18 0 0 1 36 0v8z" fill={primaryLight} />
      <Circle cx={68} cy={42} r={15} fill={surface} />
      <Path d="M42 96v-6a26 24 0 0 1 52 0v6z" fill={surface} />
      <Circle cx={79} cy={83} r={5} fill={accent} stroke="none" />
    </>
  ),
  search: (
    <>
      <Circle cx={74} cy={54} r={28} fill={surface} />
      <Path d="M95 75l21 21" strokeWidth={7} />
      <Path d="M61 48h26M61 61h14" stroke={primaryLight} />
      <Circle cx={86} cy={61} r={4} fill={accent} stroke="none" />
    </>
  ),
  receipt: (
    <>
      <Path d="M52 22h56v76l-9-6-10 6-9-6-9 6-10-6-9 6z" fill={surface} />
      <Path d="M64 40h32M64 53h20M64 74h12" stroke={primaryLight} />
      <Circle cx={92} cy={74} r={6} fill={accent} stroke="none" />
    </>
  ),
  photo: (
    <>
      <Rect x={40} y={30} width={80} height={64} rx={10} fill={surface} />
      <Path d="M52 82l17-22 13 15 9-8 17 15z" fill={primaryLight} />
      <Circle cx={100} cy={48} r={6} fill={accent} stroke="none" />
    </>
  ),
  shield: (
    <>
      <Path
        d="M80 20l32 12v24c0 20-14 34-32 42-18-8-32-22-32-42V32z"
        fill={surface}
      />
      <Path d="M66 58l10 10 19-21" stroke={accent} strokeWidth={5} />
    </>
  ),
  disconnected: (
    <>
      <Path
        d="M54 88a19 19 0 0 1-1-38 27 27 0 0 1 52-3 21 21 0 0 1 1 41z"
        fill={surface}
      />
      <Path d="M80 50v14M80 75v.5" stroke={accent} strokeWidth={6} />
    </>
  ),
} satisfies Record<string, ReactElement>;

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }) {
  return (
    <Svg width={160} height={120} viewBox="0 0 160 120" aria-hidden>
      <Ellipse
        cx={80}
        cy={60}
        rx={66}
        ry={58}
        fill={primaryLight}
        opacity={0.2}
      />
      <G
        fill="none"
        stroke={primary}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {DRAWINGS[name]}
      </G>
    </Svg>
  );
}
