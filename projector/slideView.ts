import { createTextElement, getElement } from './dom';

const FADE_DURATION_MS = 200;
const MIN_FONT_SIZE_PX = 6;
const MAX_FONT_SIZE_PER_HEIGHT = 0.13;
/** Lines stay whole unless wrapping them makes the text this many times larger. */
const MIN_GAIN_FOR_WRAPPING = 1.6;

const slide = getElement('slide');
let renderedText = '';

function findLargestFontSize(isWrapped: boolean): number {
  slide.classList.toggle('wrapped', isWrapped);
  let minSize = MIN_FONT_SIZE_PX;
  let maxSize = Math.floor(window.innerHeight * MAX_FONT_SIZE_PER_HEIGHT);
  while (minSize < maxSize) {
    const size = Math.ceil((minSize + maxSize) / 2);
    slide.style.fontSize = `${size}px`;
    if (slide.scrollWidth <= slide.clientWidth && slide.scrollHeight <= slide.clientHeight) {
      minSize = size;
    } else {
      maxSize = size - 1;
    }
  }
  return minSize;
}

export function fitSlide(): void {
  const unwrappedSize = findLargestFontSize(false);
  const wrappedSize = findLargestFontSize(true);
  const isWrapped = wrappedSize > unwrappedSize * MIN_GAIN_FOR_WRAPPING;
  slide.classList.toggle('wrapped', isWrapped);
  slide.style.fontSize = `${isWrapped ? wrappedSize : unwrappedSize}px`;
}

export function renderSlide(lines: string[]): void {
  // A reconnection repeats the current slide, which must not fade in again.
  if (lines.join('\n') === renderedText) {
    return;
  }
  renderedText = lines.join('\n');
  slide.replaceChildren(...lines.map(line => createTextElement('div', line)));
  fitSlide();
  slide.animate({ opacity: [0, 1] }, { duration: FADE_DURATION_MS, easing: 'ease-out' });
}
