import { Dimensions, type ScaledSize } from 'react-native';

import { MAX_FONT_SCALES, TYPOGRAPHY, type TextVariant } from '../../src/theme/tokens';

let fontScale = 1;
const typographyRules = new Map<
  CSSStyleRule,
  { property: 'fontSize' | 'lineHeight'; variant: TextVariant }
>();

function addFontScale(size: ScaledSize): ScaledSize {
  return { ...size, fontScale };
}

/** Makes react-native-web, which always reports a `fontScale` of 1, report the emulated one. */
export function installTextScale(): void {
  const { get, addEventListener } = Dimensions;
  Dimensions.get = (name) => addFontScale(get(name));
  Dimensions.addEventListener = (type, listener) =>
    addEventListener.call(Dimensions, type, ({ window, screen }) =>
      listener({ window: addFontScale(window), screen }),
    );
}

function collectTypographyRules(): void {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const rule of rules) {
    if (!(rule instanceof CSSStyleRule) || rule.style.length !== 1 || typographyRules.has(rule)) continue;
    for (const property of ['fontSize', 'lineHeight'] as const) {
      const variants = Object.keys(TYPOGRAPHY) as TextVariant[];
      const variant = variants.find((name) => rule.style[property] === `${TYPOGRAPHY[name][property]}px`);
      if (variant) typographyRules.set(rule, { property, variant });
    }
  }
}

/** Emulates the phone's text size setting in the browser. */
export function setTextScale(scale: number): void {
  fontScale = scale;
  collectTypographyRules();
  for (const [rule, { property, variant }] of typographyRules) {
    rule.style[property] = `${TYPOGRAPHY[variant][property] * Math.min(scale, MAX_FONT_SCALES[variant])}px`;
  }
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
