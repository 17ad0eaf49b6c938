<!doctype html>
<html lang="{{ get_request_locale().language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>Shopbell</title>
    <style>
      body {
        max-width: 22rem;
        margin: 30vh auto 0;
        padding: 0 1.5rem;
        font: 1rem/1.5 system-ui;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <h1>{{ gettext("This link has expired") }}</h1>
    <p>{{ gettext("Open Shopbell and tap Connect again.") }}</p>
  </body>
</html>
