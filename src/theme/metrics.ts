export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { small: 8, control: 12, card: 16, sheet: 20, full: 999 } as const;

export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.06)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.25)',
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Minimum height of buttons and inputs. */
export const CONTROL_HEIGHT = 48;

/** Bottom padding that lets the last row scroll clear of the add button or the snackbar. */
export const OVERLAY_CLEARANCE = 88;

/** Text scale limit of body text. iOS goes past 3.5, where one word no longer fits a row. */
export const MAX_FONT_SCALE = 2;

/** Text scale limit of button labels, so that a footer leaves room above the keyboard. */
export const BUTTON_MAX_FONT_SCALE = 1.5;

/** Text scale limit for headers, badges and tiles, whose containers cannot grow or wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
