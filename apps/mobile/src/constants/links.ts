/** Opens the app at Home. The scheme is set in app.config.js. */
export const HOME_LINK = 'interval://home';
