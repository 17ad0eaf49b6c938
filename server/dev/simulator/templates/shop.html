<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lemon Tree Bakery</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        max-width: 56rem;
        margin: 0 auto;
        padding: 2rem 1.5rem 6rem;
        background: #fffaf0;
        color: #33291a;
        font:
          1.1rem/1.6 Georgia,
          serif;
      }
      h1 {
        max-width: 14em;
        margin: 4rem 0 1rem;
        font-size: clamp(2.2rem, 7vw, 3.6rem);
        line-height: 1.1;
      }
      h2 {
        margin: 0;
        font-size: 1.3rem;
      }
      section {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(14rem, 1fr));
        gap: 2rem;
        margin-top: 4rem;
      }
      article {
        padding-top: 1rem;
        border-top: 4px solid #f2c230;
      }
    </style>
  </head>
  <body>
    <header><strong>Lemon Tree Bakery</strong></header>
    <main>
      <h1>Baked this morning, gone by noon.</h1>
      <p>Ask about prices, delivery or opening hours in the chat bubble.</p>
      <section>
        <article>
          <h2>Lemon tart</h2>
          <p>Sharp curd in a thin butter crust.</p>
        </article>
        <article>
          <h2>Sourdough</h2>
          <p>Proved overnight and baked dark.</p>
        </article>
        <article>
          <h2>Carrot cake</h2>
          <p>Three layers, with cream cheese.</p>
        </article>
      </section>
    </main>
    <script
      src="{{ server_url }}/widget/loader.js"
      data-widget-key="{{ widget_key }}"
      async
    ></script>
  </body>
</html>
