/** Large enough for a gloved hand in a moving vehicle. */
export const PANEL_BUTTON_SIZE = 64;
