import { Circle, G, Path, Rect } from 'react-native-svg';

export function HomeDrawing({ palette }) {
  return (
    <>
      <Path d="M122 54V36h13v29" fill={palette.green} />
      <Path d="M100 34 58 70v54q0 8 8 8h34Z" fill={palette.paper} />
      <Path d="m100 34 42 36v54q0 8-8 8h-34Z" fill={palette.mint} />
      <Path d="m49 77 51-44 51 44" strokeWidth={5} />
      <Rect x={69} y={78} width={18} height={18} rx={4} fill={palette.yellow} />
      <Rect x={113} y={78} width={18} height={18} rx={4} fill={palette.paper} />
      <Path d="M89 132v-16a11 11 0 0 1 22 0v16Z" fill={palette.green} />
      <Path d="M158 120c-13 0-11-17 0-26 11 9 13 26 0 26Z" fill={palette.mint} />
      <Path d="M158 110v22M42 132h126" />
    </>
  );
}

export function FeedDrawing({ palette }) {
  return (
    <>
      <Path d="m70 96 8 30q1 5 6 5h5q6 0 4-6l-7-27" fill={palette.green} />
      <Path d="M130 67a13 13 0 0 1 0 26" fill={palette.yellow} />
      <Path d="M82 63q26-3 42-22 6-4 6 3v72q0 7-6 3-16-19-42-22Z" fill={palette.paper} />
      <Path d="M84 63H65a17 17 0 0 0 0 34h19Z" fill={palette.mint} />
      <Path d="m148 58 9-8M154 80h12M148 102l9 8" />
    </>
  );
}

export function ChatDrawing({ palette }) {
  return (
    <>
      <Path
        d="M104 74h42q14 0 14 14v16q0 12-11 14v13l-16-13h-29q-14 0-14-14V88q0-14 14-14Z"
        fill={palette.mint}
      />
      <Path
        d="M57 36h52q15 0 15 15v22q0 15-15 15H73l-18 15V88q-13-2-13-15V51q0-15 15-15Z"
        fill={palette.paper}
      />
      <G fill={palette.green} stroke="none">
        <Circle cx={66} cy={62} r={5} />
        <Circle cx={83} cy={62} r={5} />
        <Circle cx={100} cy={62} r={5} />
      </G>
      <Path d="M108 103h36M132 91h12" />
    </>
  );
}

export function MaintenanceDrawing({ palette }) {
  return (
    <>
      <Path d="M72 80V64a16 16 0 0 1-2-29v14h16V35a16 16 0 0 1-2 29v16" fill={palette.paper} />
      <Path d="M122 56V36m-3-6h6v8h-6Z" />
      <Rect x={114} y={54} width={16} height={32} rx={6} fill={palette.yellow} />
      <Path d="M54 96h92v28q0 8-8 8H62q-8 0-8-8Z" fill={palette.mint} />
      <Rect x={49} y={78} width={102} height={22} rx={7} fill={palette.green} />
      <Rect x={91} y={92} width={18} height={17} rx={4} fill={palette.paper} />
    </>
  );
}
