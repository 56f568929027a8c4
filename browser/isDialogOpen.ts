/** An open dialog handles its own keys. */
export function isDialogOpen(): boolean {
  return document.querySelector('[role="alertdialog"]') !== null;
}
