<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ page.title }} | Lemon Tree Bakery</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        background: #fffaf0;
        color: #33291c;
        font:
          18px/1.6 Georgia,
          serif;
      }
      nav,
      main,
      footer {
        max-width: 720px;
        margin: auto;
        padding: 24px;
      }
      nav {
        display: flex;
        flex-wrap: wrap;
        gap: 8px 24px;
      }
      a {
        color: #7a5200;
      }
      h1 {
        font-size: 44px;
        line-height: 1.1;
      }
      h2 {
        margin-bottom: 0;
        font-size: 22px;
      }
      footer {
        border-top: 1px solid #e5d8bd;
        font-size: 15px;
      }
    </style>
  </head>
  <body>
    <nav>
      {% for slug, item in pages.items() if item.is_in_menu %}
      <a href="./{{ slug }}">{{ item.title }}</a>
      {% endfor %}
    </nav>
    <main>
      <h1>{{ page.title }}</h1>
      {% for heading, text in page.sections.items() %}
      <h2>{{ heading }}</h2>
      <p>{{ text }}</p>
      {% endfor %}
    </main>
    <footer>
      <address>Our address is 42 Maple Street. Our phone number is +1 202 555 0142.</address>
      <nav><a href="./staff">Staff</a></nav>
    </footer>
  </body>
</html>
