import { Circle, G, Path, Rect } from 'react-native-svg';

function Coin({ palette, x, y }) {
  return (
    <>
      <Circle cx={x} cy={y} r={19} fill={palette.yellow} />
      <Path
        d={`M${x - 9} ${y - 7}l4.5 15 4.5-13 4.5 13 4.5-15M${x - 11} ${y}h22`}
        strokeWidth={2.2}
      />
    </>
  );
}

function Calendar({ palette }) {
  return (
    <>
      <Rect x={52} y={40} width={88} height={88} rx={12} fill={palette.paper} />
      <Path d="M52 64V52q0-12 12-12h64q12 0 12 12v12Z" fill={palette.mint} />
      <Path d="M74 32v15M118 32v15" strokeWidth={5} />
    </>
  );
}

export function ExpensesDrawing({ palette }) {
  return (
    <>
      <Path
        d="M70 28h52q8 0 8 8v95l-11-7-12 7-11-7-11 7-12-7-11 7V36q0-8 8-8Z"
        fill={palette.paper}
      />
      <Rect x={75} y={42} width={42} height={13} rx={5} fill={palette.mint} />
      <Path d="M75 71h22m12 0h8M75 85h16m18 0h8M75 104h26" />
      <Coin palette={palette} x={134} y={112} />
    </>
  );
}

export function BalancesDrawing({ palette }) {
  return (
    <>
      <Path d="M100 42v80M60 50h80M60 50 43 90m17-40 17 40m63-40-17 40m17-40 17 40" />
      <Path d="M39 90h42a21 17 0 0 1-42 0Z" fill={palette.paper} />
      <Path d="M119 90h42a21 17 0 0 1-42 0Z" fill={palette.mint} />
      <Path d="M76 132q0-13 13-13h22q13 0 13 13Z" fill={palette.green} />
      <Circle cx={100} cy={48} r={10} fill={palette.yellow} />
    </>
  );
}

export function RentDrawing({ palette }) {
  return (
    <>
      <Calendar palette={palette} />
      <Path d="m96 76-19 16v23h13v-13h12v13h13V92Z" fill={palette.paleMint} />
      <Coin palette={palette} x={140} y={113} />
    </>
  );
}

export function BillsDrawing({ palette }) {
  return (
    <>
      <Calendar palette={palette} />
      <Path d="m99 74-17 25h12l-3 19 18-26H96Z" fill={palette.yellow} />
      <Circle cx={140} cy={112} r={20} fill={palette.green} />
      <G stroke={palette.paper} strokeWidth={2.5}>
        <Path d="M131 110v-4h18m-4-4 4 4-4 4M149 114v4h-18m4-4-4 4 4 4" />
      </G>
    </>
  );
}

export function DepositsDrawing({ palette }) {
  return (
    <>
      <Path d="M68 122v9h10v-9M114 122v9h10v-9" fill={palette.green} />
      <Rect x={50} y={38} width={92} height={85} rx={13} fill={palette.mint} />
      <Rect x={62} y={50} width={68} height={61} rx={7} fill={palette.paper} />
      <Path d="M62 64v7m0 19v7" strokeWidth={6} />
      <Circle cx={97} cy={80} r={16} fill={palette.paleMint} />
      <Path d="M97 64v32M81 80h32" />
      <Circle cx={97} cy={80} r={6} fill={palette.green} />
      <Coin palette={palette} x={143} y={113} />
    </>
  );
}
