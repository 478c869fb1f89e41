<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Offangle development</title>
<style>
  body { font: 15px/1.5 system-ui, sans-serif; max-width: 44rem; margin: 0 auto; padding: 0 1rem; background: #03052e; color: #f2f2fa; }
  td, th { padding: .25rem 1rem .25rem 0; text-align: left; }
  iframe { width: 100%; height: 12rem; border: 1px solid #666bae; border-radius: 8px; }
  button, input, select { font: inherit; padding: .4rem .8rem; margin: .15rem 0; }
  a, code { color: #8cf7ff; }
</style>
{% block content %}{% endblock %}
</html>
