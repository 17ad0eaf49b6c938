<!doctype html>
<html lang="{{ get_request_locale().language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>{{ title }} · Shopbell</title>
    <style>
      body {
        display: grid;
        min-height: 100dvh;
        margin: 0;
        place-items: center;
        background: #020406;
        color: #c8d8e8;
        font: 1rem/1.5 system-ui;
      }
      main {
        box-sizing: border-box;
        width: min(100%, 26rem);
        padding: 1.25rem;
      }
      h1 {
        margin: 0.25rem 0 0.5rem;
        color: #f8fafc;
        font-size: 1.625rem;
        line-height: 1.2;
      }
      p {
        margin: 0;
      }
      .brand,
      li::marker {
        color: #17cbe8;
        font-weight: 700;
      }
      .card {
        margin: 1.25rem 0;
        padding: 1rem;
        border: 1px solid #243041;
        border-radius: 1rem;
        background: #131a24;
      }
      ol.card {
        padding-left: 2.25rem;
      }
      li + li,
      dd + dt {
        margin-top: 0.625rem;
      }
      dt {
        color: #8a9ab0;
        font-size: 0.875rem;
      }
      dd {
        margin: 0;
        color: #f8fafc;
      }
      button {
        width: 100%;
        min-height: 3.25rem;
        border: 0;
        border-radius: 0.875rem;
        background: #17cbe8;
        color: #020406;
        font: inherit;
        font-weight: 700;
        cursor: pointer;
      }
      button.secondary {
        background: none;
        color: #17cbe8;
      }
      button:active,
      button:disabled {
        opacity: 0.6;
      }
      [role='alert'] {
        margin-bottom: 1rem;
        color: #ff8a96;
      }
    </style>
  </head>
  <body>
    <main>
      <p class="brand">Shopbell</p>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
