/** Shows the app without the phone frame and the dev panel, at any window width. */
export const APP_PATH = '/app';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
