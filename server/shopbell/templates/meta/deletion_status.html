{% extends "page.html" %} {% set title = gettext("Data deletion") %} {% block content %}
<header>
  {% if not status %}
  <h1>{{ gettext("We couldn't find this request") }}</h1>
  <p>
    {{ gettext("Open the link again from Apps and Websites in your Facebook or Instagram settings.")
    }}
  </p>
  {% elif status.is_complete %}
  <h1>{{ gettext("Your data has been deleted") }}</h1>
  <!-- prettier-ignore -->
  <p>{{ gettext("Shopbell no longer holds the accounts you connected, or their chats, contacts and comments.") }}</p>
  {% else %}
  <h1>{{ gettext("We're deleting your data") }}</h1>
  <p>{{ gettext("This usually takes less than a minute. Reload this page to check.") }}</p>
  {% endif %}
</header>
{% if status %}
<dl class="card">
  <dt>{{ gettext("Confirmation code") }}</dt>
  <dd>{{ status.confirmation_code }}</dd>
  <dt>{{ gettext("Requested") }}</dt>
  <dd>{{ format_datetime(status.requested_at, "long", locale=get_request_locale()) }}</dd>
</dl>
{% endif %} {% endblock %}
