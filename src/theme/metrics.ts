export const SCREEN_PADDING = 16;
export const CARD_PADDING = 14;
export const CARD_RADIUS = 14;
export const CARD_GAP = 10;
export const DIALOG_RADIUS = 24;
export const PILL_RADIUS = 999;
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 44;
/** The minimum size of a Timer control. */
export const CONTROL_SIZE = 56;
/** On a tablet, content is centered at this width. */
export const MAX_CONTENT_WIDTH = 680;
