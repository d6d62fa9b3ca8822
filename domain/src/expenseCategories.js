export const EXPENSE_CATEGORIES = ['rent-other', 'utilities', 'groceries', 'household', 'other'];
