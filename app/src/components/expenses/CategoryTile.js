import { IconTile } from '../ui';
import { CATEGORY_APPEARANCES } from './expenseCategories';

export function CategoryTile({ category, size }) {
  return <IconTile {...CATEGORY_APPEARANCES[category]} size={size} />;
}
