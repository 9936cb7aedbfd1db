/** The localStorage keys of the stand-ins. The app's own keys share that storage. */
export const PHONE_STATE_KEY = 'simulatedPhone.state';
export const TOKEN_KEY = 'simulatedPhone.token';
export const PHOTO_KEY_PREFIX = 'simulatedPhone.photo.';
