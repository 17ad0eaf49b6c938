{% extends "layout.html" %} {% block head %}
<meta http-equiv="refresh" content="1" />
{% endblock %} {% block body %}
<main class="card dialog">
  <h1>Waiting for Shopbell…</h1>
  <p>Its bot answers with a link back to the app, and this page opens that link.</p>
</main>
{% endblock %}
