{% extends "page.html" %} {% set title = gettext("This link has expired") %} {% block content %}
<h1>{{ title }}</h1>
<p>{{ gettext("Open Shopbell and tap Connect again.") }}</p>
{% endblock %}
