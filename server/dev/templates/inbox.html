{% extends "base.html" %}
{% block content %}
<meta http-equiv="refresh" content="3">
<table>
  {% for message in messages %}
  <tr><td>{{ message.recipient }}</td><td><code>{{ message.subject }}</code></td></tr>
  {% else %}
  <tr><td>No mail yet.</td></tr>
  {% endfor %}
</table>
{% endblock %}
