/** Creates an element. A string child becomes a text node, so it is never parsed as HTML. */
export function createElement(tagName, attributes = {}, ...children) {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) {
    if (typeof value === 'function') element.addEventListener(name.slice(2).toLowerCase(), value);
    else if (typeof value === 'boolean') element.toggleAttribute(name, value);
    else if (value !== null && value !== undefined) element.setAttribute(name, value);
  }
  element.append(...children.filter(Boolean));
  return element;
}

/** Assigning equal text would make a screen reader announce it again. */
export function updateText(element, text) {
  if (element.textContent !== text) element.textContent = text;
}

export function createIcon(pathData) {
  const [icon, path] = ['svg', 'path'].map((tagName) =>
    document.createElementNS('http://www.w3.org/2000/svg', tagName),
  );
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('aria-hidden', 'true');
  path.setAttribute('d', pathData);
  icon.append(path);
  return icon;
}

/** Unlike a style element, a constructed stylesheet needs no permission from the page's CSP. */
export function adoptStyles(shadowRoot, cssText) {
  const stylesheet = new CSSStyleSheet();
  stylesheet.replaceSync(cssText);
  shadowRoot.adoptedStyleSheets.push(stylesheet);
}
