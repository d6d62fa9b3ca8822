export const SPACE_ICONS = [
  'home',
  'apartment',
  'bed',
  'people',
  'flight',
  'beach',
  'mountain',
  'dining',
  'heart',
  'school',
];

export const SPACE_COLORS = ['green', 'blue', 'purple', 'pink', 'orange', 'teal', 'amber'];

const DEFAULTS_BY_KIND = {
  property: { icon: 'home', color: 'green' },
  friend_group: { icon: 'people', color: 'purple' },
};

/** Returns the space's `{ icon, color }`, with the default of its kind for either that it lacks. */
export function getSpaceAppearance({ kind, icon, color }) {
  const defaults = DEFAULTS_BY_KIND[kind];
  return { icon: icon ?? defaults.icon, color: color ?? defaults.color };
}
