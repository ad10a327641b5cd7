{#- The layout without a sidebar, for sign-in, password change and errors. -#}
{% extends "admin/base.html" %}
{% block body %}
<main class="entry">
  <div class="entry-header">
    <span class="brand-mark">{{ icon("clock") }}</span>
    <strong>Shiftline</strong>
    <span>{{ _("Back office") }}</span>
  </div>
  <div class="card">
    <div class="card-body">
      <h1>{{ self.title() }}</h1>
      {{ ui.flashed_messages() }}
      {% block content %}{% endblock %}
    </div>
  </div>
  {{ forms.language_switch("button button-small") }}
</main>
{% endblock %}
