/** The preview has no share sheet, so shared text goes to the clipboard. */
export const sharing = {
  shareText: (message) => window.navigator.clipboard.writeText(message),
};
