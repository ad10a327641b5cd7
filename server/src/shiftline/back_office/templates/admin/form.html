{#- A page that is one form. It takes `title`, `form`, `list_url` and optionally `delete_url`. -#}
{% extends "admin/layout.html" %}
{% block back %}{{ ui.back_link(list_url) }}{% endblock %}
{% block actions %}
{% if delete_url %}{{ forms.delete_button(delete_url, title) }}{% endif %}
{% endblock %}
{% block content %}
<div class="narrow">{{ forms.card(form, cancel_url=list_url) }}</div>
{% endblock %}
