import './systemSheet.css';

/** Stands in for a sheet of the operating system. Resolves to the chosen label, or null. */
export function showSystemSheet(
  title: string,
  labels: string[],
  detail = '',
): Promise<string | null> {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'system-sheet',
    ariaLabel: title,
  });
  const form = Object.assign(document.createElement('form'), {
    method: 'dialog',
  });
  form.append(
    Object.assign(document.createElement('h2'), { textContent: title }),
    Object.assign(document.createElement('pre'), {
      textContent: detail,
      hidden: detail === '',
    }),
    ...labels.map(label =>
      Object.assign(document.createElement('button'), {
        textContent: label,
        value: label,
      }),
    ),
    Object.assign(document.createElement('button'), { textContent: 'Cancel' }),
  );
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue || null);
    };
  });
}
