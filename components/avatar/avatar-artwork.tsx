import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

export type AvatarTone = 'default' | 'light';

const BODY_COLORS = {
  default: { shell: '#6D66F2', shade: '#5B54EE', limb: '#4338CA' },
  light: { shell: '#A5B4FC', shade: '#8E9CF8', limb: '#C7D2FE' },
} as const;
const CHALK_COLOR = '#FBBF24';
const FACE_COLOR = '#FFFFFF';
const FEATURE_COLOR = '#1E1B4B';
const CHEEK_COLOR = '#FECDD3';
const TONGUE_COLOR = '#FB7185';
const LINE_PROPS = {
  stroke: FEATURE_COLOR,
  strokeWidth: 3.5,
  strokeLinecap: 'round',
  fill: 'none',
} as const;

/** Every part shares this coordinate system, so stacked layers line up. */
function Canvas({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-6 -8 132 132">
      {children}
    </Svg>
  );
}

export function ChalkArm({ tone }: { tone: AvatarTone }): ReactElement {
  return (
    <Canvas>
      <G transform="rotate(24 106 66)">
        <Rect x={103} y={30} width={8} height={22} rx={3} fill={CHALK_COLOR} />
        <Rect x={99} y={46} width={16} height={27} rx={8} fill={BODY_COLORS[tone].limb} />
      </G>
    </Canvas>
  );
}

export function Body({ tone }: { tone: AvatarTone }): ReactElement {
  const { shell, shade, limb } = BODY_COLORS[tone];
  return (
    <Canvas>
      <Path d="M60 26V15" stroke={shell} strokeWidth={4} strokeLinecap="round" />
      <Circle cx={60} cy={11} r={7} fill={CHALK_COLOR} />
      <Rect x={36} y={100} width={18} height={14} rx={7} fill={limb} />
      <Rect x={66} y={100} width={18} height={14} rx={7} fill={limb} />
      <Rect x={3} y={64} width={16} height={26} rx={8} fill={limb} transform="rotate(16 11 70)" />
      <Rect x={14} y={24} width={92} height={82} rx={36} fill={shell} />
      <Path d="M14 70a36 36 0 0 0 36 36h20a36 36 0 0 0 36-36q-12 26-46 26t-46-26z" fill={shade} />
      <Rect x={25} y={37} width={70} height={50} rx={24} fill={FACE_COLOR} />
      <Ellipse cx={35} cy={69} rx={5} ry={3.5} fill={CHEEK_COLOR} />
      <Ellipse cx={85} cy={69} rx={5} ry={3.5} fill={CHEEK_COLOR} />
    </Canvas>
  );
}

export function AntennaSignal(): ReactElement {
  return (
    <Canvas>
      <Circle cx={60} cy={11} r={12} stroke={CHALK_COLOR} strokeWidth={3} fill="none" />
    </Canvas>
  );
}

export function OpenEyes(): ReactElement {
  return (
    <Canvas>
      <Ellipse cx={46} cy={57} rx={5.5} ry={7} fill={FEATURE_COLOR} />
      <Ellipse cx={74} cy={57} rx={5.5} ry={7} fill={FEATURE_COLOR} />
      <Circle cx={48} cy={54} r={2} fill={FACE_COLOR} />
      <Circle cx={76} cy={54} r={2} fill={FACE_COLOR} />
    </Canvas>
  );
}

export function SmilingEyes(): ReactElement {
  return (
    <Canvas>
      <Path d="M39 60q7-12 14 0M67 60q7-12 14 0" {...LINE_PROPS} strokeWidth={4.5} />
    </Canvas>
  );
}

export function ClosedMouth(): ReactElement {
  return (
    <Canvas>
      <Path d="M53 70q7 6 14 0" {...LINE_PROPS} />
    </Canvas>
  );
}

export function PursedMouth(): ReactElement {
  return (
    <Canvas>
      <Path d="M56 73l9-2" {...LINE_PROPS} />
    </Canvas>
  );
}

export function OpenMouth(): ReactElement {
  return (
    <Canvas>
      <Path d="M51 68h18q0 12-9 12t-9-12z" fill={FEATURE_COLOR} />
      <Ellipse cx={60} cy={77} rx={4.5} ry={2.6} fill={TONGUE_COLOR} />
    </Canvas>
  );
}
