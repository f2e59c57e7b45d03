import type { TextProps } from 'react-native';
import type { FakePhone } from '../fakes/createFakeServices';

/** What react-native-web renders for Text, nested Text and TextInput. */
const textSelector = '[dir="auto"], [dir="auto"] span, input, textarea';
const scaledAttribute = 'data-scaled-text';
const scaledTextCss = `[${scaledAttribute}] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

interface Fiber {
  memoizedProps: TextProps | null;
  stateNode: unknown;
  return: Fiber | null;
}

/**
 * react-native-web writes neither `allowFontScaling` nor `maxFontSizeMultiplier` to the DOM, so
 * they are read from the React components that rendered `element` and its enclosing text.
 */
function getScaleLimit(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.stateNode instanceof Element && !fiber.stateNode.matches(textSelector)) break;
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleLength(length: string, scale: number): string {
  return length === 'normal' ? length : `${parseFloat(length) * scale}px`;
}

function scaleAllText(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(textSelector)];
  elements.forEach((element) => element.removeAttribute(scaledAttribute));
  if (fontScale === 1) return;

  // All sizes are read before any is written, because nested text inherits its size.
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getScaleLimit(element));
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, scale));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, scale));
    element.setAttribute(scaledAttribute, '');
  }
}

function mayAffectText({ type, target }: MutationRecord): boolean {
  return type === 'childList' || (target instanceof Element && target.matches(textSelector));
}

/** Applies the phone's font scale to the DOM as a phone would; react-native-web fixes it at 1. */
export function startTextScaling(phone: FakePhone): void {
  document.head.appendChild(document.createElement('style')).textContent = scaledTextCss;

  const observer = new MutationObserver((mutations) => {
    if (phone.getState().fontScale !== 1 && mutations.some(mayAffectText)) applyFontScale();
  });
  function applyFontScale(): void {
    scaleAllText(phone.getState().fontScale);
    // Discards the mutations that scaling itself made.
    observer.takeRecords();
  }

  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
  phone.subscribe(applyFontScale);
}
