export const EXPENSE_CATEGORIES = [
  'rent-other',
  'utilities',
  'groceries',
  'household',
  'dining',
  'transport',
  'lodging',
  'leisure',
  'other',
];

/** Lists the categories that a form offers. A friend group has no rent. */
export function listOfferedCategories(space) {
  return EXPENSE_CATEGORIES.filter(
    (category) => space.kind === 'property' || category !== 'rent-other',
  );
}
