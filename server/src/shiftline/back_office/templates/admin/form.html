{#- A page that is one form, rendered by `render_form_page`. -#}
{% extends "admin/layout.html" %}
{% block back %}{{ ui.back_link(list_url) }}{% endblock %}
{% block actions %}
{% if delete_url %}{{ forms.delete_button(delete_url, title) }}{% endif %}
{% endblock %}
{% block content %}
<div class="narrow">{{ forms.card(form, cancel_url=list_url, can_add_another=can_add_another) }}</div>
{% endblock %}
