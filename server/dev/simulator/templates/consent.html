{% extends "layout.html" %} {% block body %}
<form class="card dialog" method="post">
  <span class="provider-tile {{ channel.name }}" aria-hidden="true">{{ channel.title[0] }}</span>
  <h1>Allow Shopbell to use your {{ channel.title }} account?</h1>
  <p>It will read your customers' messages and answer them for you.</p>
  <label>
    Account names
    <input name="account_names" value="{{ default_name }}" aria-describedby="hint" required />
  </label>
  <small id="hint">
    This page simulates {{ channel.title }}. A new name creates an account, and a known name
    reconnects it. Separate several with commas.
  </small>
  <button class="primary" name="decision" value="allow">Allow</button>
  <button name="decision" value="deny" formnovalidate>Deny</button>
</form>
{% endblock %}
