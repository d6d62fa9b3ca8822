/** Most urgent first. */
const STATES = [
  'overdue',
  'partly_paid_overdue',
  'submitted',
  'partly_paid',
  'pending',
  'paid',
  'settled_before',
  'upcoming',
  'not_charged',
];

const OVERDUE_STATES = { pending: 'overdue', partly_paid: 'partly_paid_overdue' };

/** A cell has one entry for each tenancy of its room, and shows the most urgent state. */
export function getCellState(entries) {
  return STATES.find((state) => entries.some((entry) => entry.state === state)) ?? 'vacant';
}

function markCellOverdue(cell, today) {
  const entries = cell.entries.map((entry) =>
    entry.state in OVERDUE_STATES && today > entry.dueDate
      ? { ...entry, state: OVERDUE_STATES[entry.state] }
      : entry,
  );
  return { ...cell, state: getCellState(entries), entries };
}

/** Like markOverdue, for the cells of a rent grid. */
export function markGridOverdue(grid, today) {
  const rows = grid.rows.map((row) => ({
    ...row,
    cells: row.cells.map((cell) => markCellOverdue(cell, today)),
  }));
  return { ...grid, rows };
}
