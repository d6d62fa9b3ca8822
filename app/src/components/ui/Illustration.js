import { View } from 'react-native';
import Svg, { Circle, Ellipse, G } from 'react-native-svg';

import { ChatArt, FeedArt, HomeArt, MaintenanceArt } from './illustrations/householdArt';
import { BalancesArt, BillsArt, DepositsArt, ExpensesArt, RentArt } from './illustrations/moneyArt';
import { palette } from './illustrations/palette';
import { ErrorArt, InboxArt, OfflineArt, SearchArt } from './illustrations/statusArt';

const ART_BY_NAME = {
  balances: BalancesArt,
  bills: BillsArt,
  chat: ChatArt,
  deposits: DepositsArt,
  error: ErrorArt,
  expenses: ExpensesArt,
  feed: FeedArt,
  home: HomeArt,
  inbox: InboxArt,
  maintenance: MaintenanceArt,
  offline: OfflineArt,
  rent: RentArt,
  search: SearchArt,
};

/** A decorative drawing. All art shares a 200 by 160 canvas, the backdrop and the outline. */
export function Illustration({ name, width = 180, style }) {
  const Art = ART_BY_NAME[name];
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
          <Art />
        </G>
      </Svg>
    </View>
  );
}
