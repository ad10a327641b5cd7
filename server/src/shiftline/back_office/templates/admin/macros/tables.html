{% import "admin/macros/ui.html" as ui %}

{#- The caller renders the rows. A heading of None is the column of row actions. -#}
{% macro table(label, headings) -%}
<div class="table-scroll" role="region" aria-label="{{ label }}" tabindex="0">
  <table>
    <thead>
      <tr>
        {% for heading in headings %}
        <th scope="col">{% if heading %}{{ heading }}{% else %}<span class="visually-hidden">{{ _("Actions") }}</span>{% endif %}</th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>{{ caller() }}</tbody>
  </table>
</div>
{%- endmacro %}

{% macro edit_link(url, name) -%}
<a class="button button-small" href="{{ url }}" aria-label="{{ _('Edit %(name)s', name=name) }}">{{ icon("edit-2") }}{{ _("Edit") }}</a>
{%- endmacro %}

{#- A search field and the caller's selects. `preserved` names the query parameters to keep. -#}
{% macro filters(placeholder, preserved=[]) -%}
<form class="card-toolbar" role="search" data-filters>
  {% for name in preserved if name in request.args %}
  <input type="hidden" name="{{ name }}" value="{{ request.args[name] }}">
  {% endfor %}
  <div class="search">
    {{ icon("search") }}
    <input type="search" name="search" value="{{ request.args.search }}" maxlength="100" placeholder="{{ placeholder }}" aria-label="{{ _('Search') }}">
  </div>
  {{ caller() if caller }}
  <button class="button">{{ _("Search") }}</button>
</form>
{%- endmacro %}

{#- `options` holds (value, label). The first one is the default. -#}
{% macro select_filter(name, label, options) -%}
<select name="{{ name }}" aria-label="{{ label }}">
  {% for value, text in options %}
  <option value="{{ value }}" {{ "selected" if request.args.get(name) == value }}>{{ text }}</option>
  {% endfor %}
</select>
{%- endmacro %}

{% macro employee_filters(departments, preserved=[]) -%}
{% set extra_filters = caller() if caller else "" %}
{% call filters(_("Name, account or number"), preserved) %}
{% if departments %}{{ select_filter("department", _("Department"), [("", _("All departments"))] + zip(departments, departments) | list) }}{% endif %}
{{ extra_filters }}
{% endcall %}
{%- endmacro %}

{% macro no_matches() -%}
{% call ui.empty_state("search", _("Nothing matches"), _("Try another search, or clear the filters.")) %}
{{ ui.link_button(request.path, _("Clear filters")) }}
{% endcall %}
{%- endmacro %}

{% macro pagination(page) -%}
<nav class="card-footer" aria-label="{{ _('Pages') }}">
  <span class="secondary">{{ _("%(first)s–%(last)s of %(total)s", first=page.first | number, last=page.last | number, total=page.total | number) }}</span>
  {% if page.pages > 1 %}
  <div class="row push-right">
    {% for number in page.iter_pages(left_edge=1, left_current=1, right_current=2, right_edge=1) %}
    {% if number %}
    <a class="button button-small{{ ' button-primary' if number == page.page }}" href="{{ build_page_url(page=number) }}" {% if number == page.page %}aria-current="page"{% endif %}>{{ number }}</a>
    {% else %}<span class="secondary">…</span>{% endif %}
    {% endfor %}
  </div>
  {% endif %}
</nav>
{%- endmacro %}
