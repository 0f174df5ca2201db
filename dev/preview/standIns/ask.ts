function element<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, textContent = ''): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), { textContent });
}

/** Stands in for a system alert. */
export function ask<const Answer>(title: string, message: string, answers: [Answer, string][]): Promise<Answer> {
  return new Promise((resolve) => {
    const dialog = Object.assign(element('dialog'), { className: 'stand-in', oncancel: () => false });
    const buttons = answers.map(([answer, label]) =>
      Object.assign(element('button', label), {
        onclick() {
          dialog.remove();
          resolve(answer);
        },
      }),
    );
    dialog.append(element('h2', title), element('p', message), ...buttons);
    document.body.append(dialog);
    dialog.showModal();
  });
}

export function askForFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(element('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}
