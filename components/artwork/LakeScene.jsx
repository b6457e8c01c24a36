import { useId } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { lakeColors } from '../../config/colors';
import { useTheme } from '../../hooks/useTheme';

const PATHS = {
  farTrees:
    'M0 126q16-16 32-6q14-16 34-4q18-10 30 4q20-8 32 6q22-6 34 6q26-4 40 6q34-4 60 0q14-12 32-6q12-16 32-8q16-12 34-4V152H0Z',
  nearTrees:
    'M0 104q14-14 26 2q16-8 22 10q18-6 22 12q18-4 22 10q24-2 44 14H0ZM360 116q-16-8-22 10q-18-4-22 12q-16 0-28 14h72Z',
  treeReflections:
    'M0 151h136q-26 12-48 12q-22 14-44 12q-20 14-44 10ZM360 151h-72q18 12 34 12q18 12 38 10Z',
  sunReflection: 'M212 157h48M220 164h34M214 171h28M228 178h22M230 186h12',
  birds: 'M120 56q5-6 10 0q5-6 10 0M148 72q4-5 8 0q4-5 8 0',
  bank: 'M0 244q70-6 130 12t110 24H0Z',
  rods: 'M44 232L262 150M53 235L283.6 163M62 238L305.2 176',
  rodHandles: 'M44 232l46-17M53 235l46-14.4M62 238l46-11.8',
  rodRests: 'M58 226l18 7M67 230v22M140 195l20 14M150 203v62',
  lines: 'M262 150q14 26 40 44M283.6 163q14 26 36 46M305.2 176q14 26 32 48',
  reeds: 'M10 250q0-40 6-66M20 250q2-34 12-52M4 250q0-30-4-46M28 250q4-20 12-30',
  reedHeads: 'M14.5 192l3-16M30 204l5-12',
};

/**
 * Draws three rods at a lake, filling its parent.
 * @param {'top'|'bottom'} anchor - The edge that stays visible when the parent crops the drawing.
 */
const LakeScene = ({ anchor }) => {
  const { colorScheme, colors } = useTheme();
  const { sky, water, sun, farTrees, nearTrees, foreground, line } = lakeColors[colorScheme];
  const skyId = useId();
  const waterId = useId();

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 360 280"
      preserveAspectRatio={anchor === 'top' ? 'xMidYMin slice' : 'xMidYMax slice'}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={skyId} x2={0} y2={1}>
          <Stop offset={0} stopColor={sky[0]} />
          <Stop offset={0.6} stopColor={sky[1]} />
          <Stop offset={1} stopColor={sky[2]} />
        </LinearGradient>
        <LinearGradient id={waterId} x2={0} y2={1}>
          <Stop offset={0} stopColor={water[0]} />
          <Stop offset={0.45} stopColor={water[1]} />
          <Stop offset={1} stopColor={water[2]} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={152} fill={`url(#${skyId})`} />
      <Circle cx={236} cy={118} r={44} fill={sun} opacity={0.25} />
      <Circle cx={236} cy={118} r={26} fill={sun} />
      <Path d={PATHS.farTrees} fill={farTrees} opacity={0.75} />
      <Path d={PATHS.nearTrees} fill={nearTrees} />
      <Rect y={151} width={360} height={129} fill={`url(#${waterId})`} />
      <Path d={PATHS.treeReflections} fill={nearTrees} opacity={0.35} />
      <Path
        d={PATHS.sunReflection}
        stroke={sun}
        strokeWidth={2.4}
        strokeLinecap="round"
        opacity={0.85}
      />
      <G fill="none" stroke={line} strokeOpacity={0.6}>
        <Path d={PATHS.lines} strokeWidth={0.7} />
        <Ellipse cx={302} cy={194} rx={11} ry={2} />
        <Ellipse cx={319.6} cy={209} rx={11} ry={2} />
        <Ellipse cx={337.2} cy={224} rx={11} ry={2} />
      </G>
      <G fill="none" stroke={foreground} strokeLinecap="round">
        <Path d={PATHS.birds} strokeWidth={1.4} strokeOpacity={0.55} />
        <Path d={PATHS.rods} strokeWidth={2} />
        <Path d={PATHS.rodHandles} strokeWidth={4} />
        <Path d={PATHS.rodRests} strokeWidth={3} />
        <Path d={PATHS.reeds} strokeWidth={2} />
        <Path d={PATHS.reedHeads} strokeWidth={5} />
      </G>
      <G fill={foreground}>
        <Path d={PATHS.bank} />
        <Circle cx={78} cy={227} r={5} />
        <Circle cx={87} cy={231} r={5} />
        <Circle cx={96} cy={235} r={5} />
      </G>
      <G fill={colors.accent}>
        <Circle cx={140} cy={194} r={2.6} />
        <Circle cx={150} cy={201} r={2.6} fill={colors.warning} />
        <Circle cx={160} cy={208} r={2.6} />
      </G>
    </Svg>
  );
};

export default LakeScene;
