import { Circle, Path, Rect } from 'react-native-svg';

export function InboxDrawing({ palette }) {
  return (
    <>
      <Circle cx={100} cy={118} r={12} fill={palette.green} />
      <Circle cx={100} cy={34} r={6} fill={palette.green} />
      <Path d="M68 102V70a32 32 0 0 1 64 0v32" fill={palette.paper} />
      <Rect x={57} y={101} width={86} height={15} rx={7.5} fill={palette.mint} />
      <Path d="M52 62q2-14 12-23" />
      <Circle cx={134} cy={50} r={16} fill={palette.yellow} />
      <Path d="m127 50 5 5 9-10" />
    </>
  );
}

export function SearchDrawing({ palette }) {
  return (
    <>
      <Rect x={54} y={32} width={74} height={96} rx={10} fill={palette.paper} />
      <Path d="M68 52h40M68 68h20M68 84h12M68 108h16" />
      <Path d="m136 108 18 19" strokeWidth={10} />
      <Circle cx={118} cy={89} r={27} fill={palette.mint} />
      <Circle cx={118} cy={89} r={18} fill={palette.paleMint} />
      <Path d="M108 88q1-8 9-9" stroke={palette.paper} />
    </>
  );
}

export function OfflineDrawing({ palette }) {
  return (
    <>
      <Path d="M66 108a24 24 0 0 1-2-48 35 35 0 0 1 67-4 26 26 0 0 1 3 52Z" fill={palette.paper} />
      <Path d="M76 74q6 6 12 0M106 74q6 6 12 0M93 90h8" />
      <Circle cx={136} cy={110} r={20} fill={palette.yellow} />
      <Path d="m129 103 14 14m0-14-14 14" />
    </>
  );
}

export function ErrorDrawing({ palette }) {
  return (
    <>
      <Path d="M66 32h42l22 22v66q0 10-10 10H66q-10 0-10-10V42q0-10 10-10Z" fill={palette.paper} />
      <Path d="M108 32v14q0 8 8 8h14Z" fill={palette.mint} />
      <Path d="M78 72v5M104 72v5M80 98q11-10 22 0" />
      <Circle cx={134} cy={112} r={20} fill={palette.coral} />
      <Path d="M134 102v11m0 8v.5" stroke={palette.paper} strokeWidth={4} />
    </>
  );
}

export function UpdateDrawing({ palette }) {
  return (
    <>
      <Rect x={64} y={22} width={66} height={108} rx={14} fill={palette.paper} />
      <Path d="M90 33h14M88 119h18" />
      <Path d="M79 72l18-16 18 16v19q0 4-4 4H83q-4 0-4-4Z" fill={palette.mint} />
      <Path d="M97 57v38" />
      <Circle cx={134} cy={108} r={20} fill={palette.yellow} />
      <Path d="M134 117V99m-8 8 8-8 8 8" />
    </>
  );
}
