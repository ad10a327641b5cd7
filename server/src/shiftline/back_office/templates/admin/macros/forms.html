{% import "admin/macros/ui.html" as ui %}

{% macro post(action=None) -%}
<form method="post"{{ dict(kwargs, action=action) | xmlattr }}>
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
  {{ caller() }}
</form>
{%- endmacro %}

{% macro action_button(url, label, icon_name=None, variant=None, confirm=None, values={}) -%}
{% call post(url) %}
{% for name, value in values.items() %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
<button class="button{{ ' button-' ~ variant if variant }}"{{ {"data-confirm": confirm} | xmlattr }}>{{ icon(icon_name) if icon_name }}{{ label }}</button>
{% endcall %}
{%- endmacro %}

{% macro delete_button(url, name) -%}
{{ action_button(url, _("Delete"), "trash-2", "danger", _("“%(name)s” will be deleted. This cannot be undone.", name=name)) }}
{%- endmacro %}

{% macro language_switch(class) -%}
{% set language, label = ("zh-Hant", "繁體中文") if get_language() == "en" else ("en", "English") %}
{% call post(url_for("admin.session.set_language")) %}
<input type="hidden" name="next" value="{{ request.full_path if request.method == 'GET' }}">
<button class="{{ class }}" name="language" value="{{ language }}" lang="{{ language }}">{{ icon("globe") }}{{ label }}</button>
{% endcall %}
{%- endmacro %}

{% macro errors(form) -%}
{% for message in form.form_errors %}{{ ui.notice(message, "danger") }}{% endfor %}
{%- endmacro %}

{% macro help(field) -%}
{% if field.errors or field.description %}
<div id="{{ field.id }}-help">
  {% for message in field.errors %}<p class="field-error">{{ message }}</p>{% endfor %}
  {% if field.description %}<p class="secondary">{{ field.description }}</p>{% endif %}
</div>
{% endif %}
{%- endmacro %}

{% macro choices(field) -%}
<fieldset class="field field-wide">
  <legend>{{ field.label.text }}</legend>
  <div class="choices">
    {% for option in field %}
    {% if field.type == "IconField" %}
    <label class="choice choice-icon">{{ option(**{"aria-label": option.data}) }}{{ icon(option.data) }}</label>
    {% else %}
    <label class="choice">{{ option() }}{{ option.label.text }}</label>
    {% endif %}
    {% endfor %}
  </div>
  {{ help(field) }}
</fieldset>
{%- endmacro %}

{% macro field(field, autofocus=false) -%}
{% set attributes = {
  "autofocus": autofocus,
  "aria-invalid": "true" if field.errors else false,
  "aria-describedby": field.id ~ "-help" if field.errors or field.description else false,
} %}
{% if field.type in ["RadioField", "CheckboxListField", "IconField"] %}
{{ choices(field) }}
{% elif field.type == "BooleanField" %}
<div class="field field-wide">
  <label class="checkbox">{{ field(**attributes) }}{{ field.label.text }}</label>
  {{ help(field) }}
</div>
{% else %}
<div class="field{{ ' field-wide' if field.type in ['TextAreaField', 'FileField', 'URLField'] }}">
  <label for="{{ field.id }}">{{ field.label.text }}{% if field.flags.optional %} <span class="secondary">{{ _("(optional)") }}</span>{% endif %}</label>
  {{ field(**attributes) }}{{ field.datalist() }}
  {{ help(field) }}
</div>
{% endif %}
{%- endmacro %}

{#- Renders every field, or the caller's content. -#}
{% macro card(form, submit_label=None, cancel_url=None, heading=None, action=None, can_add_another=false) -%}
{% set content = caller() if caller else None %}
{% call post(action, class="card", enctype="multipart/form-data" if "file" in form else None, **{"data-warn-unsaved": ""}) %}
{% if heading %}<div class="card-header"><h2>{{ heading }}</h2></div>{% endif %}
<div class="card-body">
  {{ errors(form) }}
  {% if content %}{{ content }}{% else %}
  <div class="fields">{% for item in form %}{{ field(item, autofocus=can_add_another and loop.first) }}{% endfor %}</div>
  {% endif %}
</div>
<div class="card-footer">
  <button class="button button-primary">{{ submit_label or _("Save") }}</button>
  {% if can_add_another %}<button class="button" name="add_another">{{ _("Save and add another") }}</button>{% endif %}
  {% if cancel_url %}{{ ui.link_button(cancel_url, _("Cancel")) }}{% endif %}
</div>
{% endcall %}
{%- endmacro %}

{#- `row_loop` is the `loop` variable of the table's rows. -#}
{% macro move_buttons(url, name, row_loop) -%}
{% call post(url, class="row row-actions") %}
<button class="button button-small button-icon" name="direction" value="up" aria-label="{{ _('Move %(name)s up', name=name) }}" {{ "disabled" if row_loop.first }}>{{ icon("arrow-up") }}</button>
<button class="button button-small button-icon" name="direction" value="down" aria-label="{{ _('Move %(name)s down', name=name) }}" {{ "disabled" if row_loop.last }}>{{ icon("arrow-down") }}</button>
{% endcall %}
{%- endmacro %}
