{% extends "admin/import_export/import.html" %}

{% block content %}
  {% if result.error_messages %}
    <p class="errornote">
      Nothing was imported. Correct {{ result.error_messages|length }} error{{ result.error_messages|pluralize }} and upload the file again.
    </p>
    <ul class="errorlist">
      {% for message in result.error_messages|slice:":200" %}
        <li>{{ message }}</li>
      {% endfor %}
    </ul>
  {% endif %}
  {% if result.ignored_headings %}
    <ul class="messagelist">
      <li class="warning">Unknown columns are not imported: {{ result.ignored_headings|join:", " }}.</li>
    </ul>
  {% endif %}
  {{ block.super }}
{% endblock %}

{# The list above replaces these blocks, whose row numbers do not match the spreadsheet's. #}
{% block errors %}{% endblock %}
{% block validation_errors %}{% endblock %}
