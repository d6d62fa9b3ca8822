export const MAINTENANCE_STATUS_APPEARANCES = {
  open: { tone: 'warning', icon: 'alert-circle-outline' },
  in_progress: { tone: 'info', icon: 'progress-wrench' },
  resolved: { tone: 'success', icon: 'check' },
  closed: { tone: 'neutral', icon: 'archive-outline' },
};
