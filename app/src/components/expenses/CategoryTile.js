import { CATEGORY_APPEARANCES } from '../../config/expenseCategories';
import { IconTile } from '../ui';

export function CategoryTile({ category, size }) {
  return <IconTile {...CATEGORY_APPEARANCES[category]} size={size} />;
}
