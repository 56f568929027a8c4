/** What the user sees when a write to the library fails. */
export const SAVE_FAILURE_MESSAGE =
  'The change could not be saved. Check that the device has free storage.';
