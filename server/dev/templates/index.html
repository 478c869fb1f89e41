{% extends "base.html" %}
{% block content %}
<h1>Offangle development</h1>
<h2>Test logins</h2>
<p>Enter one of these addresses in the app, or any other for a new player. The code arrives in the inbox below.</p>
<table>
  {% for email, description in test_logins.items() %}
  <tr><td><code>{{ email }}</code></td><td>{{ description }}</td></tr>
  {% endfor %}
</table>
<h2>Mail inbox</h2>
<iframe src="/dev/inbox" title="Mail inbox"></iframe>
{% for panel in panels %}{{ panel | safe }}{% endfor %}
{% endblock %}
