{% extends "meta/page.html" %} {% block title %}Data deletion{% endblock %} {% block content %}
<header>
  {% if not status %}
  <h1>We couldn't find this request</h1>
  <p>Open the link again from Apps and Websites in your Facebook or Instagram settings.</p>
  {% elif status.is_complete %}
  <h1>Your data has been deleted</h1>
  <p>Shopbell no longer holds the accounts you connected, or their chats, contacts and comments.</p>
  {% else %}
  <h1>We're deleting your data</h1>
  <p>This usually takes less than a minute. Reload this page to check.</p>
  {% endif %}
</header>
{% if status %}
<dl class="card">
  <dt>Confirmation code</dt>
  <dd>{{ status.confirmation_code }}</dd>
  <dt>Requested</dt>
  <dd>{{ status.requested_at.strftime("%d %B %Y, %H:%M UTC") }}</dd>
</dl>
{% endif %} {% endblock %}
