/** Icon and tone of each expense category, in the order of the form, the default first. */
export const CATEGORY_APPEARANCES = {
  other: { icon: 'tag-outline', tone: 'pink' },
  utilities: { icon: 'flash-outline', tone: 'warning' },
  groceries: { icon: 'cart-outline', tone: 'success' },
  household: { icon: 'sofa-outline', tone: 'purple' },
  dining: { icon: 'silverware-fork-knife', tone: 'orange' },
  transport: { icon: 'bus', tone: 'teal' },
  lodging: { icon: 'bed-outline', tone: 'neutral' },
  leisure: { icon: 'ticket-outline', tone: 'danger' },
  'rent-other': { icon: 'key-outline', tone: 'info' },
};

export function getCategoryOptions(t) {
  return Object.entries(CATEGORY_APPEARANCES).map(([category, { icon }]) => ({
    value: category,
    label: t(`categories.${category}`),
    icon,
  }));
}
