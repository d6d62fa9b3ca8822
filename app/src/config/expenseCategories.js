/** Icon and tone of each expense category, in the order that the form offers them. */
export const CATEGORY_STYLES = {
  utilities: { icon: 'flash-outline', tone: 'warning' },
  groceries: { icon: 'cart-outline', tone: 'success' },
  household: { icon: 'sofa-outline', tone: 'purple' },
  'rent-other': { icon: 'key-outline', tone: 'info' },
  other: { icon: 'tag-outline', tone: 'pink' },
};

export function getCategoryOptions(t) {
  return Object.entries(CATEGORY_STYLES).map(([category, { icon }]) => ({
    value: category,
    label: t(`categories.${category}`),
    icon,
  }));
}
