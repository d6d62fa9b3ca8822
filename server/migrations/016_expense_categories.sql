ALTER TABLE expenses
  DROP CONSTRAINT expenses_category_check,
  ADD CHECK (category IN (
    'rent-other', 'utilities', 'groceries', 'household', 'dining', 'transport', 'lodging',
    'leisure', 'other'
  ));

ALTER TABLE recurring_bills
  DROP CONSTRAINT recurring_bills_category_check,
  ADD CHECK (category IN (
    'rent-other', 'utilities', 'groceries', 'household', 'dining', 'transport', 'lodging',
    'leisure', 'other'
  ));
