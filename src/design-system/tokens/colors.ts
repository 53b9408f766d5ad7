export type ColorScheme = 'light' | 'dark';

export const lightColors = {
  /** Pages and sheets. */
  background: '#F7F3EA',
  /** Cards. */
  surface: '#FFFDF8',
  /** Tracks and disabled buttons. */
  surfaceVariant: '#ECE6DA',
  /** A row or card while it is pressed. */
  surfacePressed: '#F0EBE0',
  /** The line between two rows of a card. */
  divider: '#F3EEE3',
  /** The boundary of an unchecked checkbox, radio button or switch. */
  outline: '#868A7E',
  /** Decorative borders: chips, fields and bars. */
  outlineVariant: '#E6DFD0',
  textPrimary: '#1F211C',
  textSecondary: '#5F6459',
  primary: '#2F5D4B',
  onPrimary: '#FFFDF8',
  primaryContainer: '#DFEBDD',
  error: '#A8382C',
  onError: '#FFFDF8',
  errorContainer: '#F9E0DA',
  onErrorContainer: '#7E251B',
  infoContainer: '#FBEBCB',
  onInfoContainer: '#6B4708',
  switchThumb: '#FFFDF8',
  snackbar: '#272A23',
  onSnackbar: '#F7F3EA',
  snackbarAction: '#9FD0B4',
  snackbarChip: '#3B3F34',
  shadow: '#1F211C47',
};

export type ColorToken = keyof typeof lightColors;

export type Colors = Record<ColorToken, string>;

export const darkColors: Colors = {
  background: '#171813',
  surface: '#23251E',
  surfaceVariant: '#35382E',
  surfacePressed: '#30332A',
  divider: '#191A15',
  outline: '#7F8375',
  outlineVariant: '#35382E',
  textPrimary: '#F1EEE4',
  textSecondary: '#ABAEA1',
  primary: '#9FD0B4',
  onPrimary: '#10261C',
  primaryContainer: '#263D31',
  error: '#F2998C',
  onError: '#33100B',
  errorContainer: '#43231E',
  onErrorContainer: '#F8C4BC',
  infoContainer: '#3A2F17',
  onInfoContainer: '#F0CF8E',
  switchThumb: '#F1EEE4',
  snackbar: '#3B3F34',
  onSnackbar: '#F7F3EA',
  snackbarAction: '#B2DEC5',
  snackbarChip: '#53584A',
  shadow: '#00000080',
};
