export function getElement<ElementType extends HTMLElement = HTMLElement>(id: string): ElementType {
  const element = document.querySelector<ElementType>(`#${id}`);
  if (!element) {
    throw new Error(`index.html has no element with id="${id}"`);
  }
  return element;
}

export function createTextElement(tagName: 'button' | 'div' | 'span', text: string): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  return element;
}
