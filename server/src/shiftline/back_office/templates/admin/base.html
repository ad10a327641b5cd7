{#- Every template that extends this one can use these macro modules. -#}
{% import "admin/macros/ui.html" as ui -%}
{% import "admin/macros/forms.html" as forms -%}
{% import "admin/macros/tables.html" as tables -%}
<!doctype html>
<html lang="{{ get_language() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{{ title }}{% endblock %} · Shiftline</title>
  <link rel="icon" href="{{ url_for('admin.static', filename='favicon.svg') }}">
  {% for name in ["base", "layout", "components", "tables", "forms", "pages"] %}
  <link rel="stylesheet" href="{{ url_for('admin.static', filename='styles/' ~ name ~ '.css') }}">
  {% endfor %}
  {{ ui.script("forms") }}
</head>
<body>
  {% block body %}{% endblock %}
</body>
</html>
