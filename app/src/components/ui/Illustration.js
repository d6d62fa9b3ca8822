import { View } from 'react-native';
import Svg, { Circle, Ellipse, G } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import {
  ChatDrawing,
  FeedDrawing,
  HomeDrawing,
  MaintenanceDrawing,
} from './illustrations/homeIllustrations';
import {
  BalancesDrawing,
  BillsDrawing,
  DepositsDrawing,
  ExpensesDrawing,
  RentDrawing,
} from './illustrations/moneyIllustrations';
import {
  ErrorDrawing,
  InboxDrawing,
  OfflineDrawing,
  SearchDrawing,
  UpdateDrawing,
} from './illustrations/statusIllustrations';

const DRAWINGS_BY_NAME = {
  balances: BalancesDrawing,
  bills: BillsDrawing,
  chat: ChatDrawing,
  deposits: DepositsDrawing,
  error: ErrorDrawing,
  expenses: ExpensesDrawing,
  feed: FeedDrawing,
  home: HomeDrawing,
  inbox: InboxDrawing,
  maintenance: MaintenanceDrawing,
  offline: OfflineDrawing,
  rent: RentDrawing,
  search: SearchDrawing,
  update: UpdateDrawing,
};

/** A decorative drawing. All drawings share a 200 by 160 canvas, the backdrop and the outline. */
export function Illustration({ name, width = 180, style }) {
  const { illustrationPalette: palette } = useTheme();
  const Drawing = DRAWINGS_BY_NAME[name];
  return (
    <View aria-hidden style={style}>
      <Svg width={width} height={width * 0.8} viewBox="0 0 200 160">
        <G fill={palette.mint}>
          <Circle cx={100} cy={80} r={72} opacity={0.2} />
          <Circle cx={20} cy={52} r={6} opacity={0.45} />
          <Circle cx={184} cy={108} r={4} opacity={0.6} />
        </G>
        <Circle cx={172} cy={30} r={5} fill={palette.yellow} />
        <Ellipse cx={100} cy={134} rx={48} ry={5} fill={palette.green} opacity={0.14} />
        <G
          fill="none"
          stroke={palette.outline}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Drawing palette={palette} />
        </G>
      </Svg>
    </View>
  );
}
