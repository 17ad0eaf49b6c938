export const { widgetKey } = document.currentScript.dataset;
