/* Makes the browser preview resemble a phone. */

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0d1520;
}

#root {
  display: flex;
  height: 100%;
  max-width: 480px;
  margin: 0 auto;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* Otherwise, focusing a field while its sheet slides in scrolls the sheet's container. */
[aria-modal='true'] > div {
  overflow: clip !important;
}

/* Fields draw their own focus border. */
input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* Where neither phone's system font is installed, Inter is the closest match. */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Roboto'), local('Inter Regular'), local('Inter');
}

@font-face {
  font-family: Roboto;
  font-weight: 500 600;
  src: local('Roboto Medium'), local('Inter SemiBold');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('Roboto Bold'), local('Inter Bold');
}

/* A phone draws SVG text in the system font, while a browser defaults to a serif. */
svg text {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}
