import { expect } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { phone } from './phone';

const CONTROL = /^(button|tab|radio|checkbox|switch|link)$/;

function visibleText() {
  return screen
    .queryAllByText(/\w/)
    .map((text) =>
      [text.props.children]
        .flat()
        .filter((part) => typeof part !== 'object')
        .join(''),
    )
    .join(' | ');
}

/** Waits until `find` gives something. A failure lists the screen's text, not its whole tree. */
function waitToFind(description, find) {
  return waitFor(
    () => {
      const found = find();
      if (!found) throw new Error(description);
      return found;
    },
    { onTimeout: () => new Error(`Expected ${description}. The screen shows: ${visibleText()}`) },
  );
}

export const findText = (text: string | RegExp) => waitToFind(`the text ${text}`, () => screen.queryAllByText(text)[0]);

export const findControl = (name: string | RegExp) =>
  waitToFind(`a control named ${name}`, () => screen.queryAllByRole(CONTROL, { name, disabled: false })[0]);

export const waitUntilGone = (text: string | RegExp) =>
  waitToFind(`no text ${text}`, () => screen.queryAllByText(text).length === 0);

/** Presses controls by their accessible names, one after another, each as soon as it is there and enabled. */
export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(await findControl(name));
  }
}

export async function type(label: string, text: string) {
  const input = await waitToFind(`an input named ${label}`, () =>
    screen.queryAllByLabelText(label).find((each) => each.type === 'TextInput'),
  );
  fireEvent.changeText(input, text);
}

/** Picks `2027-03-23` or `19:00` in the system's picker. */
export async function pickDateOrTime(label: string, value: string) {
  await tap(label);
  await type('System picker', value);
}

/** Answers the system's confirmation by its button's label, and gives the question. */
export async function answerAlert(label: string) {
  const alert = await waitToFind('an alert', () => phone.alert);
  expect([alert.confirmLabel, alert.cancelLabel]).toContain(label);
  phone.alert = null;
  alert.answer(label === alert.confirmLabel);
  return alert;
}
