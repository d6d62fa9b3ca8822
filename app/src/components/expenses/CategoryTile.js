import { IconTile } from '../ui';
import { CATEGORY_APPEARANCES } from './expenseCategories';

export function CategoryTile({ category, isRefund = false, size }) {
  if (isRefund) return <IconTile icon="cash-refund" size={size} />;
  return <IconTile {...CATEGORY_APPEARANCES[category]} size={size} />;
}
