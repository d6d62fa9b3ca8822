import { CATEGORY_STYLES } from '../../config/expenseCategories';
import { IconTile } from '../ui';

export function CategoryTile({ category, size }) {
  return <IconTile {...CATEGORY_STYLES[category]} size={size} />;
}
