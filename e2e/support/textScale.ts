/** Multiplies every font size and line height by `scale`, as a phone's text size setting does. */
export async function setTextScale(page, scale) {
  await page.addInitScript((factor) => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const scaledRule = rule.replace(
        /(font-size|line-height):([\d.]+)px/g,
        (_match, property, size) => `${property}:${size * factor}px`,
      );
      return insertRule.call(this, scaledRule, index);
    };
  }, scale);
}
