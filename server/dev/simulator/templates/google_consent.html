{% extends "layout.html" %} {% block body %}
<form class="card dialog" method="post">
  <h1>Allow Shopbell to use your Google account?</h1>
  <label>
    Google account
    <input name="email" type="email" value="{{ email }}" aria-describedby="hint" required />
  </label>
  <small id="hint">This page simulates Google. A new address creates an account.</small>
  {% for scope, label in labels.items() %}
  <label class="permission">
    <input type="checkbox" name="scope" value="{{ scope }}" checked /> {{ label }}
  </label>
  {% endfor %}
  <button class="primary" name="decision" value="allow">Allow</button>
  <button name="decision" value="deny" formnovalidate>Deny</button>
</form>
{% endblock %} {% block head %}
<style>
  label.permission {
    grid-template-columns: 20px 1fr;
    gap: 12px;
    align-items: center;
  }
</style>
{% endblock %}
