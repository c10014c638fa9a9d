import { getLanguageForLocale } from '../src/i18n/languages';
import { connectProjector } from './connection';
import { getElement } from './dom';
import { createIdForm } from './idForm';
import { setLanguage } from './localization';
import { fitSlide, renderSlide } from './slideView';

const display = getElement('display');
const idForm = createIdForm(changeProjectorId);
let disconnectProjector: (() => void) | undefined;
let hasSessionEnded = false;

function setDisplayVisible(isVisible: boolean): void {
  display.hidden = !isVisible;
  getElement('form').hidden = isVisible;
}

/** A browser may lack either API, and grants full screen only soon after a key press or click. */
function enterPresentationMode(): void {
  void Promise.allSettled([
    document.documentElement.requestFullscreen?.(),
    navigator.wakeLock?.request(),
  ]);
}

function showSlide(lines: string[]): void {
  if (display.hidden) {
    setDisplayVisible(true);
    enterPresentationMode();
  }
  renderSlide(lines);
}

function endSession(): void {
  hasSessionEnded = true;
  renderSlide([]);
}

function changeProjectorId(projectorId: string | null): void {
  disconnectProjector?.();
  hasSessionEnded = false;
  history.replaceState(null, '', projectorId ? `?id=${projectorId}` : location.pathname);
  idForm.showMessage(projectorId ? 'connecting' : null);
  if (projectorId) {
    const listeners = { onSlide: showSlide, onEnd: endSession, onFailure: idForm.showMessage };
    disconnectProjector = connectProjector(projectorId, listeners);
  }
}

/** The screen stays black after a session, until the operator asks for the form. */
function handleDisplayClick(): void {
  if (!hasSessionEnded) {
    return enterPresentationMode();
  }
  setDisplayVisible(false);
  idForm.setText('');
  getElement('id-input').focus();
}

display.addEventListener('click', handleDisplayClick);
// A browser releases the wake lock of a hidden tab.
document.addEventListener('visibilitychange', () => {
  if (!document.hidden && !display.hidden) enterPresentationMode();
});
window.addEventListener('resize', fitSlide);
document.fonts.addEventListener('loadingdone', fitSlide);

setLanguage(getLanguageForLocale(navigator.language));
idForm.setText(new URLSearchParams(location.search).get('id') ?? '');
