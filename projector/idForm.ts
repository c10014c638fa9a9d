import { createTextElement, getElement } from './dom';
import { renderStrings } from './localization';
import type { StringKey } from './strings';

export interface IdForm {
  /** Acts as if the user had typed `text`. */
  setText(text: string): void;
  showMessage(key: StringKey | null): void;
}

const ID_LENGTH = 6;

/** Calls `onChange` with each complete ID, and with null while the ID is incomplete. */
export function createIdForm(onChange: (projectorId: string | null) => void): IdForm {
  const input = getElement<HTMLInputElement>('id-input');
  const message = getElement('message');

  function renderCells(projectorId: string): void {
    const cells = Array.from({ length: ID_LENGTH }, (_, index) => {
      const cell = createTextElement('span', projectorId.charAt(index));
      cell.classList.toggle('current', index === Math.min(projectorId.length, ID_LENGTH - 1));
      return cell;
    });
    getElement('id-cells').replaceChildren(...cells);
  }

  function showMessage(key: StringKey | null): void {
    message.dataset.string = key ?? '';
    message.classList.toggle('error', key !== 'connecting');
    renderStrings();
    if (key === 'notFound') {
      input.select();
    }
  }

  function setText(text: string): void {
    input.value = text
      .replace(/[^a-z0-9]/gi, '')
      .toUpperCase()
      .slice(0, ID_LENGTH);
    renderCells(input.value);
    onChange(input.value.length === ID_LENGTH ? input.value : null);
  }

  input.addEventListener('input', () => setText(input.value));
  getElement('form').addEventListener('submit', event => {
    event.preventDefault();
    setText(input.value);
  });

  return { setText, showMessage };
}
